import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { changeDraft } from '../../state/draft';
import {
    chooseCipher,
    control,
    expectText,
    freshInstallForEachTest,
    launch,
    press,
    relaunch,
    type,
    wait,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(() => launch());

test('the picture steps through the text in both modes, and stays folded away', async () => {
    await type('Input', 'Hi, you');
    expectText('H moves 3 places on in the alphabet, to K.');
    await press('button', 'Next letter');
    await press('radio', 'Decrypt');
    expectText('I moves 3 places back in the alphabet, to F.');
    await press('button', 'On 10 letters');
    expectText('5 of 5');
    expect(control('button', 'Next letter')).toBeDisabled();
    await press('button', 'Hide how it works');
    expect(screen.queryByText('5 of 5')).toBeNull();
    await relaunch();
    expect(screen.queryByText('1 of 5')).toBeNull();
    await press('button', 'Show how it works');
    expectText('1 of 5');
});

test('the picture keeps its place through a correction, and starts afresh on another text', async () => {
    await type('Input', 'Hello there');
    await press('button', 'Next letter');
    await type('Input', 'Hello there, you');
    expectText('2 of 13');
    await type('Input', 'Goodbye');
    expectText('1 of 7');
});

test('a screen reader hears each step, and nothing while the text or the key is typed', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await type('Input', 'Hi');
    await type('Shift', '1');
    await press('button', 'Next letter');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        ['I moves 1 place on in the alphabet, to J.'],
    ]);
});

test('the picture leaves out the clear parts', async () => {
    const clear = { before: 'Title: ', after: '', skipsAccents: false };
    act(() => changeDraft({ inputText: 'Title: abc', clear }));
    await wait();
    expectText('1 of 3');
    expectText(/^A moves/);
});

test('a bad key shows its message in place of the picture', async () => {
    await chooseCipher('Vigenère');
    expectText('Type a message to follow its letters through the cipher.');
    await type('Input', 'abc');
    await type('Keyword', 'K3Y');
    expectText('No picture. Keyword must be letters only.');
});

test('Coincidence charts the periods, with the column values a tap away', async () => {
    await press('tab', 'Analysis');
    await type('Text to analyse', 'ABABABAB');
    await press('radio', 'Coincidence');
    expect(screen.getByLabelText(/^Mean index by period: 1, 0\.429; 2, 1\.000; /)).toBeOnTheScreen();
    expect(screen.queryByText(/1\.000\s+1\.000/)).toBeNull();
    await press('button', 'Show column values');
    expectText(/^Period 2( \(best\))?\s1\.000\s+1\.000$/);
});
