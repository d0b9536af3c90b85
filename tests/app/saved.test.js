import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
    Appearance,
    DeviceEventEmitter,
    FlatList,
    Modal,
    Platform,
    TextInput,
    UIManager,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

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

test('Delete all is disabled with nothing saved, and shows how far it has come', async () => {
    let finish;
    const storage = createMemoryStorage();
    const clear = async (onProgress) => {
        onProgress(0.4);
        await new Promise((resolve) => (finish = resolve));
        await storage.clear(onProgress);
    };
    await launchAndSave('Test', { openStorage: () => ({ ...storage, clear }) });
    await press('button', 'Settings');
    await press('button', 'Delete all saved items');
    await press('button', 'Delete all');
    expectText('Deleting… 40%');
    await act(async () => finish());
    expect(control('button', 'Delete all saved items')).toBeDisabled();
});

test('a row shows its key, and its menu copies the stored output whole, whatever the settings', async () => {
    await launch();
    await type('Input', 'Hello '.repeat(100));
    await saveAs('Long');
    expectText('Shift 3');
    await press('button', /^Open Long/);
    expectText('Opened “Long”');

    await press('button', 'Settings');
    await press('radio', 'Upper');
    await press('button', 'Back');
    await press('tab', 'Saved');
    await press('button', 'More actions for Long');
    await press('menuitem', 'Copy output');
    expect(setStringAsync).toHaveBeenLastCalledWith('Khoor '.repeat(100));
    await press('button', /^Open Long/);
    expectText('Opened “Long”. Its output has the same letters, laid out as Settings now says.');

    query("UPDATE savedItems SET outputText = 'Other'");
    await press('tab', 'Saved');
    await press('button', /^Open Long/);
    expectText(/^Opened “Long”\. Its output is not the saved one/);
});

test('the list holds every item, not only those that it shows first', async () => {
    await launch();
    for (let i = 0; i < 45; i++)
        query("INSERT INTO savedItems VALUES (?1, ?1, 'caesar', 'encrypt', '{}', ?1, ?1, '', '')", [i]);
    await press('tab', 'Saved');
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(45);
});

describe('on a phone', () => {
    test('a press long enough to open the native menu does not open the item', async () => {
        UIManager.hasViewManagerConfig = (name) => name === 'MenuView';
        await launchAndSave('Test');
        const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
        await user.longPress(control('button', /^Open Test/), { duration: 400 });
        await wait();
        expect(control('tab', 'Saved')).toBeSelected();
    });

    test('a long or quick swipe shows the actions until the row is tapped, and a short one does not', async () => {
        await launchAndSave('Test');
        async function swipe(translationX, velocityX = 0) {
            const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
            act(() => fireGestureHandler(gesture, [{ translationX: -10 }, { translationX, velocityX }]));
            await wait(600);
        }
        await swipe(-40);
        expect(screen.queryByText('Rename')).toBeNull();
        await swipe(-40, -1500);
        expectText('Rename');
        await swipe(120);
        expect(screen.queryByText('Rename')).toBeNull();
        await swipe(-120);
        expectText('Rename');
        await press('button', 'Hide actions');
        expect(screen.queryByText('Rename')).toBeNull();
        expect(control('tab', 'Saved')).toBeSelected();
    });

    if (Platform.OS === 'android') {
        test('Back closes the menu, and only the next Back goes to Cipher', async () => {
            await launchAndSave('Test');
            await press('button', 'More actions for Test');
            const pressBack = async () => {
                act(() => DeviceEventEmitter.emit('hardwareBackPress'));
                await wait(600);
            };
            await pressBack();
            expect(screen.queryByRole('menuitem')).toBeNull();
            expect(control('tab', 'Saved')).toBeSelected();
            await pressBack();
            expect(control('tab', 'Cipher')).toBeSelected();
        });
    }

    test('Rename sends the focus command, on which iOS selects the old title', async () => {
        await launchAndSave('Old');
        await press('button', 'More actions for Old');
        TextInput.prototype.focus.mockClear();
        await press('menuitem', 'Rename');
        expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props)).toMatchObject([
            { value: 'Old', selectTextOnFocus: true },
        ]);
    });

    test('a dialog turns with the phone', async () => {
        await launchAndSave('Test');
        await press('button', 'More actions for Test');
        await press('menuitem', 'Delete');
        expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
            expect.arrayContaining(['portrait', 'landscape']),
        );
    });

    test('the platform’s own menus get the chosen theme', async () => {
        const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
        await launch();
        await press('button', 'Settings');
        await press('radio', 'Dark');
        await press('radio', 'System');
        expect(setColorScheme.mock.calls.flat()).toEqual(['unspecified', 'dark', 'unspecified']);
    });

    test('Settings names the device’s own backup where that includes the data', async () => {
        await launch();
        await press('button', 'Settings');
        expect(screen.queryAllByText(/own backup/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
    });
});
