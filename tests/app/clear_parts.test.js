import { act, screen } from '@testing-library/react-native';

import { changeDraft } from '../../state/draft';
import {
    changeSetting,
    chooseCipher,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    relaunch,
    saveAs,
    type,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await press('radio', 'Decrypt');
});

describe('a label and a last line that are clear', () => {
    const clear = { before: 'Puzzle 12: ', after: '\n— Mark Twain', skipsAccents: false };
    const between = (hidden) => clear.before + hidden + clear.after;
    const PLAIN = between('Meet me at noon');
    beforeEach(() => act(() => changeDraft({ inputText: between('Phhw ph dw qrrq'), clear })));

    test('are named by the input, and can be given up and had back', async () => {
        expectText('Left clear: “Puzzle 12:”, “— Mark Twain”');
        await press('button', 'Decrypt all');
        expect(output()).toBe('Mrwwib 12: Meet me at noon\n— Jxoh Qtxfk');
        expect(screen.queryByText(/^Left clear/)).toBeNull();
        await press('button', 'Undo');
        expect(output()).toBe(PLAIN);
    });

    test('outlive Swap, a restart and Save', async () => {
        await press('button', 'Swap');
        await relaunch();
        expect(field('Input')).toHaveDisplayValue(PLAIN, { normalizer: String });
        await press('button', 'Swap');
        await saveAs('Labelled');
        await press('tab', 'Cipher');
        await press('button', 'Clear Input');
        await press('tab', 'Saved');
        await press('button', /^Open Labelled/);
        expect(output()).toBe(PLAIN);
        expectText('Opened “Labelled”');
    });

    test.each([
        ['Puzzle 123: ', '\n— Mark Twain'],
        ['A Puzzle 12: ', '\n— Mark Twain'],
        ['Puzzle 12: ', '\n— Mark Twain, author'],
        ['Puzzle 12: ', '\n— Twain'],
        ['', '\n— Mark Twain'],
        ['Riddle 3: ', '\n— Samuel Clemens'],
    ])('follow an edit to %j and %j', async (before, after) => {
        await type('Input', `${before}Phhw ph dw qrrq${after}`);
        expect(output()).toBe(`${before}Meet me at noon${after}`);
    });

    test('stay through an edit between them', async () => {
        await type('Input', between('Phhw ph dw qrrq wrgdb'));
        expect(output()).toBe(between('Meet me at noon today'));
    });

    test('end, and say so, at an edit across an edge', async () => {
        await type('Input', 'Puzzle 1hw ph dw qrrq\n— Mark Twain');
        expectText(/^That edit crossed the edge of a clear part/);
        expect(screen.queryByText(/^Left clear/)).toBeNull();
    });

    test('end with the text', async () => {
        await type('Input', 'Khoor');
        expect(output()).toBe('Hello');
        expect(screen.queryByText(/clear/)).toBeNull();
    });

    test('are left alone by Words', async () => {
        await type('Input', between('PHHWP HDWQR RQ'));
        await press('switch', 'Words');
        expect(output()).toBe(between('MEET ME AT NOON'));
    });

    test('keep their spaces in a Swap whose blocks must lose theirs', async () => {
        await changeSetting('switch', 'Group into blocks of 5');
        await type('Input', between('d'.repeat(19000)));
        await press('button', 'Swap');
        expect(field('Input').props.value).toBe(between('a'.repeat(19000)));
    });
});

describe('an aside', () => {
    const clear = { before: '', after: '', skipsAccents: false, asides: ['[by the gate]'] };
    const PLAIN = 'Meet me [by the gate] at noon';
    beforeEach(() => act(() => changeDraft({ inputText: 'Phhw ph [by the gate] dw qrrq', clear })));

    test('is named, and outlives Swap and a restart', async () => {
        await press('button', 'Swap');
        await relaunch();
        await press('button', 'Swap');
        expect(output()).toBe(PLAIN);
        expectText('Left clear: “[by the gate]”');
    });

    test('follows an edit inside it, and ends when it is deleted', async () => {
        await type('Input', 'Phhw ph [by the old gate] dw qrrq');
        expect(output()).toBe('Meet me [by the old gate] at noon');
        await type('Input', 'Phhw ph [by the old gate] dw qrrq [wrgdb]');
        expect(output()).toBe('Meet me [by the old gate] at noon [today]');
        await type('Input', 'Phhw ph dw qrrq [wrgdb]');
        expect(screen.queryByText(/^Left clear/)).toBeNull();
    });

    test('is left alone by Words', async () => {
        await act(() => changeDraft({ inputText: 'PHHWPHWKHUHWRPRUURZ [by the gate] DWQRRQRUODWHU', clear }));
        await press('switch', 'Words');
        expect(output()).toBe('MEET ME THERE TOMORROW [by the gate] AT NOON OR LATER');
    });
});

describe('an accented letter in a ciphertext', () => {
    beforeEach(async () => {
        await chooseCipher('Vigenère');
        await type('Keyword', 'LEMON');
        await type('Input', 'Hi ysre ef hup puhgwi oosé, mitwao xts feefwby');
    });

    test('is named, and can be passed over', async () => {
        expectText(/^é is read as e\./);
        await press('button', 'Pass over accented letters');
        expect(output()).toBe('We meet at the little café, behind the station');
        expectText('Left clear: accented letters');
        expect(screen.queryByText(/is read as/)).toBeNull();
    });

    test('stays passed over through a Swap, until the text has no such letter', async () => {
        await press('button', 'Pass over accented letters');
        await press('button', 'Swap');
        expect(output()).toBe('Hi ysre ef hup puhgwi oosé, mitwao xts feefwby');
        await type('Input', 'We meet at the little cafe, behind the station');
        expect(screen.queryByText(/^Left clear/)).toBeNull();
    });

    test('is folded again in the next text', async () => {
        await press('button', 'Pass over accented letters');
        await type('Input', 'Un autre café');
        expectText(/^é is read as e\./);
    });

    test('is not named in Encrypt', async () => {
        await press('radio', 'Encrypt');
        expect(screen.queryByText(/is read as/)).toBeNull();
    });
});
