import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { hintsOf, NO_HINTS } from '../../core/hints';
import { capitalsOf } from '../../core/text/message';
import { changeDraft, useDraft } from '../../state/draft';
import {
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
import { insertDisk } from '../support/sqlite_on_sql_js';

freshInstallForEachTest();

const HEADING = 'The Daily Cryptogram, set for our readers by the puzzle desk on every day of the week\n';
const PUZZLE = 'Zit jxoea wkgvf ygb pxdhl gctk zit sqmn rgu';
const OTHER_PUZZLE = 'Hqea dn wgb vozi yoct rgmtf sojxgk pxul';
const HINTS = { locks: { Z: 'T' }, crib: 'brown fox', knownParts: { ...NO_HINTS.knownParts, rings: true } };

const hints = () => hintsOf(useDraft.getState());

describe('hints', () => {
    beforeEach(async () => {
        await launch();
        act(() => changeDraft({ cipher: 'substitution', mode: 'decrypt', inputText: HEADING + PUZZLE }));
        act(() => changeDraft(HINTS));
    });

    test('outlive two Swaps, a restart, and Save with reopening', async () => {
        await press('button', 'Swap');
        await press('button', 'Swap');
        await relaunch();
        expect(hints()).toEqual(HINTS);
        await saveAs('Hinted');
        await press('tab', 'Cipher');
        await press('button', 'Clear Input');
        expect(hints()).toEqual(NO_HINTS);
        await press('tab', 'Saved');
        await press('button', /^Open Hinted/);
        expect(hints()).toEqual(HINTS);
    });

    test.each([
        ['corrected at both ends', [`${HEADING.replace('Daily', 'Dally')}${PUZZLE.replace('rgu', 'eqz')}`]],
        ['rid of its heading', [PUZZLE]],
        ['lengthened', [`${HEADING}${PUZZLE} ${OTHER_PUZZLE}`]],
        ['laid out anew', [(HEADING + PUZZLE).toUpperCase().replaceAll(' ', '')]],
        ['cut and pasted back', [HEADING, HEADING + PUZZLE]],
    ])('stay with a text that is %s', async (_, texts) => {
        for (const text of texts) await type('Input', text);
        expect(hints()).toEqual(HINTS);
    });

    test.each([
        ['pasted over the old', [HEADING + OTHER_PUZZLE]],
        ['pasted once the old is deleted', [HEADING, HEADING + OTHER_PUZZLE]],
    ])('end, with a notice, at a new puzzle under the same heading, %s', async (_, texts) => {
        for (const text of texts) await type('Input', text);
        expect(hints()).toEqual(NO_HINTS);
        expectText(/hints were for the old text/);
        await press('button', 'Undo');
        expect(hints()).toEqual(HINTS);
    });

    test('stay when only a clear heading is replaced', async () => {
        act(() => changeDraft({ clear: { before: HEADING, after: '', skipsAccents: false } }));
        await type('Input', `Solved on a wet Sunday, with much help\n${PUZZLE}`);
        expect(hints()).toEqual(HINTS);
    });

    test('given before the text stay for it, and for it alone', async () => {
        await press('button', 'Clear Input');
        act(() => changeDraft(HINTS));
        await type('Input', PUZZLE);
        expect(hints()).toEqual(HINTS);
        await type('Input', OTHER_PUZZLE);
        expect(hints()).toEqual(NO_HINTS);
    });

    test('do not pass to an opened item that had none', async () => {
        act(() => changeDraft(NO_HINTS));
        await saveAs('Plain');
        act(() => changeDraft(HINTS));
        await press('button', /^Open Plain/);
        expect(hints()).toEqual(NO_HINTS);
    });

    test('lose only the locks, with a notice, to a key that contradicts them', async () => {
        await type('Cipher alphabet', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ');
        expect(hints()).toEqual({ ...HINTS, locks: {} });
        expectText(/^Locks that this key contradicts were released/);
    });
});

test.each([
    ['release_1', 'Half a messa', {}],
    ['release_1_1', 'Zit jxoea wkgvf ygb', { Z: 'T', I: 'H', K: 'A' }],
])('the draft and the items of %s open with nothing called damaged', async (name, text, locks) => {
    await insertDisk(readFileSync(`tests/fixtures/${name}.db`));
    await launch();
    expect(field('Input')).toHaveDisplayValue(text);
    expect(hints()).toEqual({ ...NO_HINTS, locks });
    expect(screen.queryByText(/damaged/)).toBeNull();
    for (const { title, outputText } of require(`../fixtures/${name}.json`).items) {
        await press('tab', 'Saved');
        await press('button', new RegExp(`^Open ${title}`));
        expect(capitalsOf(output())).toBe(capitalsOf(outputText));
        expect(screen.queryByText(/damaged/)).toBeNull();
    }
});
