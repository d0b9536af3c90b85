import { fireEvent, screen } from '@testing-library/react-native';
import { UIManager } from 'react-native';

import { createMemoryStorage } from '../../storage/memory_storage';
import {
    control,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    relaunch,
    saveAs,
    type,
    wait,
} from '../support/app_driver';
import { query } from '../support/sqlite_on_sql_js';

freshInstallForEachTest();

async function launchAndSave(title, props) {
    await launch(props);
    await type('Input', 'Hello');
    await saveAs(title);
}

test('check 11: a saved item outlives a relaunch, and is deleted with a confirm step', async () => {
    await launchAndSave('Test');
    expect(control('tab', 'Saved')).toBeSelected();
    await relaunch();
    await press('tab', 'Saved');
    fireEvent(control('button', /^Open Test/), 'longPress');
    await wait();
    await press('menuitem', 'Delete');
    await press('button', 'Delete');
    expectText('No saved messages yet');
    await press('button', 'Go to Cipher');
    expect(output()).toBe('Khoor');
});

test('the title is required, and a double tap stores one item', async () => {
    await launchAndSave(' ');
    expectText('Enter a title');
    await type('Title', 'Once');
    const save = control('button', 'Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await wait(600);
    expect(query('SELECT title, keyJson, outputText FROM savedItems')).toEqual([
        { title: 'Once', keyJson: '{"shift":3}', outputText: 'Khoor' },
    ]);
});

test('restoring over other text offers Undo', async () => {
    await launchAndSave('Test', { openStorage: createMemoryStorage });
    await press('tab', 'Cipher');
    await type('Input', 'newer');
    await type('Shift', '1');
    await press('tab', 'Saved');
    await press('button', /^Open Test/);
    expect(output()).toBe('Khoor');
    await press('button', 'Undo');
    expect(output()).toBe('ofxfs');
});

test('the native menu renames where there is one', async () => {
    UIManager.hasViewManagerConfig = (name) => name === 'MenuView';
    await launchAndSave('Old');
    fireEvent(screen.getByTestId('native-menu'), 'pressAction', { nativeEvent: { event: 'Rename' } });
    await wait(600);
    expect(field('Title')).toHaveDisplayValue('Old');
    await type('Title', 'New');
    await press('button', 'Rename');
    expectText('New');
});

test('Settings deletes all items only after the confirm step', async () => {
    await launchAndSave('Test');
    await press('button', 'Settings');
    await press('button', 'Delete all saved items');
    await press('button', 'Cancel');
    expect(query('SELECT id FROM savedItems')).toHaveLength(1);
    await press('button', 'Delete all saved items');
    await press('button', 'Delete all');
    await press('button', 'Back');
    expectText('No saved messages yet');
});
