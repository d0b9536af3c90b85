import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { CIPHERS } from '../../core/ciphers';
import { loadScorer } from '../../core/fitness/load_scorer';
import { ReferenceDataError } from '../../core/load_once';
import { solve } from '../../core/solvers/solve';
import { useDraft } from '../../state/draft';
import { useSolverRun } from '../../state/solver_run';
import {
    chooseCipher,
    control,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    saveAs,
    type,
    wait,
} from '../support/app_driver';
import { ANSWER, FRENCH, NOISE, PUZZLES } from '../support/puzzles';
import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, shareRight } from '../support/samples';
import { query } from '../support/sqlite_on_sql_js';

jest.mock('../../core/fitness/load_scorer', () => ({
    loadScorer: jest.fn(jest.requireActual('../../core/fitness/load_scorer').loadScorer),
}));

jest.mock('../../core/solvers/solve', () => {
    const solvers = jest.requireActual('../../core/solvers/solve');
    return { ...solvers, solve: jest.fn(solvers.solve) };
});

const PLAIN = firstLetters(ENGLISH, 400);
const FIRST_KEY = 'QWERTYUIOPASDFGHJKLZXCVBNM';

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await press('radio', 'Decrypt');
});

/** Fake time stands still while code runs. Moving it at each look at the clock makes the solver pause, as it does in use. */
async function startSlowSolve() {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, PLAIN));
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 0.05));
    fireEvent.press(control('button', 'Solve without key'));
    while (!useSolverRun.getState().progress) await act(() => jest.advanceTimersToNextTimerAsync());
    expect(control('button', 'Cancel')).toBeOnTheScreen();
}

test('check 6: keyless Caesar, with alternates one tap away', async () => {
    await type('Input', encrypt('caesar', { shift: 11 }, firstLetters(ENGLISH, 200)));
    await press('button', 'Solve without key');
    expect(field('Shift')).toHaveDisplayValue('11');
    expect(output()).toBe(firstLetters(ENGLISH, 200));
    const candidates = screen.getAllByRole('radio', { name: /^Shift \d+/ });
    expect(candidates).toHaveLength(5);
    fireEvent.press(candidates[1]);
    await wait();
    expect(candidates[1]).toBeChecked();
    expect(field('Shift')).not.toHaveDisplayValue('11');
});

test('the verdict belongs to the key in use', async () => {
    await type('Input', encrypt('caesar', { shift: 11 }, ANSWER));
    await press('button', 'Solve without key');
    expectText('Reads as English');
    fireEvent.press(screen.getAllByRole('radio', { name: /^Shift \d+/ })[1]);
    expectText('Does not read as English');
    await type('Shift', '');
    expectText('This output was not judged');
    await type('Shift', '11');
    expectText('Reads as English');
    await type('Input', 'another text');
    expect(screen.queryByText('Reads as English')).toBeNull();
});

test.each(PUZZLES)('keyless $name', async ({ name, ciphertext, keyInWords }) => {
    await chooseCipher(name);
    await type('Input', ciphertext);
    await press('button', 'Solve without key');
    expect(output()).toBe(ANSWER);
    expectText('Reads as English');
    expectText(keyInWords);
});

test('a solve puts Every character back to Letters only', async () => {
    await chooseCipher('Scytale');
    await press('radio', 'Every character');
    await type('Input', encrypt('scytale', { diameter: 7 }, ANSWER));
    await press('button', 'Solve without key');
    expect(output()).toBe(ANSWER);
});

test('a failed solve leads to the unknown cipher, and Undo brings back each cipher and key', async () => {
    await type('Shift', '20');
    await type('Input', encrypt('vigenere', { keyword: 'SECRET' }, ANSWER));
    await press('button', 'Solve without key');
    expectText('Does not read as English');
    expectText(/try Find the cipher/);
    await press('button', 'Find the cipher');
    expect(control('button', 'Cipher: Vigenère')).toBeOnTheScreen();
    expect(output()).toBe(ANSWER);
    await press('button', 'Undo');
    expect(screen.queryByText('Reads as English')).toBeNull();
    await press('button', 'Undo');
    expect(field('Shift')).toHaveDisplayValue('20');
});

test("Analysis solves its own text in Cipher, and Cipher's text can be had back", async () => {
    await type('Input', 'my draft');
    await press('tab', 'Analysis');
    await type('Text to analyse', encrypt('railFence', { rails: 4, offset: 0 }, ANSWER));
    await press('button', 'Find the cipher and solve');
    expect(control('button', 'Cipher: Rail Fence')).toBeOnTheScreen();
    expect(output()).toBe(ANSWER);
    await press('button', 'Undo');
    await press('button', 'Undo');
    expect(field('Input')).toHaveDisplayValue('my draft');
});

describe('a text that nothing reads', () => {
    const key = { keyword: NOISE };
    beforeEach(async () => {
        await chooseCipher('Vigenère');
        await type('Input', encrypt('vigenere', key, firstLetters(ENGLISH, 60)));
        await press('button', 'Find the cipher');
    });

    test('keeps its cipher and key, with the best guesses a tap away', async () => {
        expectText('No cipher here reads this text');
        expect(field('Keyword')).toHaveDisplayValue(CIPHERS.vigenere.defaultKey.keyword);
        expect(screen.queryByRole('radio', { name: /−\d/, checked: true })).toBeNull();
        fireEvent.press(screen.getAllByRole('radio', { name: /−\d/ })[0]);
        expectText('Does not read as English');
    });

    test('is no longer called so once its key is typed', async () => {
        await type('Keyword', key.keyword);
        expect(output()).toBe(firstLetters(ENGLISH, 60));
        expectText('This output was not judged');
        expect(screen.queryByText(/No cipher here|may be in/)).toBeNull();
    });

    test('is not sent back to Find the cipher', async () => {
        await chooseCipher('Caesar');
        await press('button', 'Solve without key');
        expectText('Does not read as English');
        expect(screen.queryByText(/try Find the cipher/)).toBeNull();
    });
});

test.each([
    ['Solve without key', `Puzzle of the week\n\n${ANSWER}`, 'The input is already English'],
    ['Find the cipher', ANSWER, 'The input is already English'],
    ['Solve without key', FRENCH, 'The input does not look enciphered'],
])('%s changes nothing for a text that is all clear', async (button, text, headline) => {
    await chooseCipher('Vigenère');
    await type('Keyword', 'LEMON');
    await type('Input', text);
    const draft = useDraft.getState();
    await press('button', button);
    expectText(headline);
    expect(useDraft.getState()).toBe(draft);
});

test('a lone key is named once, and can be taken again', async () => {
    await type('Input', encrypt('caesar', { shift: 11 }, ANSWER));
    alterNextRun((run) => ({ ...run, candidates: run.candidates.slice(0, 1) }));
    await press('button', 'Solve without key');
    expect(screen.getAllByText(/Shift 11/)).toHaveLength(1);
    await type('Shift', '4');
    await press('button', 'Take the key found');
    expect(output()).toBe(ANSWER);
});

test('word breaks are shown and copied, but Swap and Save keep the true output', async () => {
    await type('Shift', '0');
    await type('Input', 'ANYSU FFICI ENTLY');
    await press('switch', 'Words');
    expect(output()).toBe('ANY SUFFICIENTLY');
    await press('button', 'Copy');
    expect(setStringAsync).toHaveBeenLastCalledWith('ANY SUFFICIENTLY');
    await saveAs('Blocks');
    expect(query('SELECT outputText FROM savedItems')).toEqual([{ outputText: 'ANYSU FFICI ENTLY' }]);
    await press('tab', 'Cipher');
    await press('button', 'Swap');
    expect(field('Input')).toHaveDisplayValue('ANYSU FFICI ENTLY');
    expect(output()).toBe('ANYSU FFICI ENTLY');
    expect(screen.queryByRole('switch', { name: 'Words' })).toBeNull();
});

test('a solve keeps a locked letter, even a wrong one', async () => {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, ANSWER));
    await press('button', 'Lock as Z');
    await press('button', 'Solve without key');
    expect(output()).toMatch(/^Z/);
    expectText('Cipher C stands for Z, locked');
});

test('a solve that fails under locks names them, for as long as they stand', async () => {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, ANSWER));
    for (const plain of 'ZQXJ') {
        await press('button', `Lock as ${plain}`);
        await press('button', 'Next cipher letter');
    }
    await press('button', 'Solve without key');
    expectText(/^A locked letter may be wrong\.$/);
    await press('button', 'Unlock all');
    expect(screen.queryByText(/locked letter/)).toBeNull();
});

test('Find the cipher says so when its key releases a lock', async () => {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, ANSWER));
    await press('button', 'Lock as Z');
    await press('button', 'Find the cipher');
    expect(output()).toBe(ANSWER);
    expectText(/released/);
    await press('button', 'Undo');
    expectText('Cipher C stands for Z, locked');
});

/** Makes the next run end as the real one does, but for these changes. */
function alterNextRun(alter) {
    const { solve: realSolve } = jest.requireActual('../../core/solvers/solve');
    solve.mockImplementationOnce((job) => realSolve(job).then(alter));
}

test('doubtful letters are named, and stay marked while the key is mended', async () => {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, ANSWER));
    alterNextRun((run) => ({ ...run, candidates: [{ ...run.candidates[0], doubtfulLetters: 'CE' }] }));
    await press('button', 'Solve without key');
    expectText('Doubtful cipher letters, marked below: C E');
    expectText('Cipher C stands for T, doubtful');
    await press('button', 'Lock as T');
    expectText('Doubtful cipher letters, marked below: E');
    await press('button', 'Lock as Z');
    await press('button', 'Next cipher letter');
    expectText('Cipher E stands for H, doubtful');
});

test('a result says when time ran out', async () => {
    await type('Input', encrypt('caesar', { shift: 11 }, ANSWER));
    alterNextRun((run) => ({ ...run, ranOutOfTime: true }));
    await press('button', 'Solve without key');
    expectText('Time ran out before the search ended.');
});

test("a solver's own error is not blamed on the reference data", async () => {
    solve.mockRejectedValueOnce(new TypeError('a slip'));
    await press('button', 'Solve without key');
    expectText('The solver stopped on an error of its own: a slip');
});

describe('a long run that ends with no key', () => {
    let end;
    beforeEach(async () => {
        await chooseCipher('Enigma');
        solve.mockReturnValueOnce(new Promise((resolve) => (end = resolve)));
        await press('button', 'Solve without key');
    });

    test('gives its reason, even if the draft has moved on', async () => {
        await press('radio', 'Encrypt');
        await act(async () => end({ state: 'failed', error: 'No key gives the known words' }));
        expectText('The search in Cipher failed. No key gives the known words.');
    });

    test('says so if it was stopped', async () => {
        await press('button', 'Stop');
        await act(async () => end({ state: 'done', candidates: [], wasStopped: true }));
        expectText('Stopped before any key was found. The key is unchanged.');
    });
});

test('check 7: keyless Substitution, with the fitness that Analysis gives', async () => {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, PLAIN));
    await press('button', 'Solve without key');
    expect(shareRight(output(), PLAIN)).toBeGreaterThanOrEqual(0.9);
    expectText('Reads as English');
    const [, total] = screen.getByText(/^Fitness .* in all$/).props.children.match(/(\S+) in all/);
    await press('tab', 'Analysis');
    await press('button', 'Use cipher output');
    await press('radio', 'Fitness');
    expect(field(`Total: ${total}`)).toBeOnTheScreen();
    expect(field('Fitness: English-like')).toBeOnTheScreen();
});

test('Cancel keeps the old key', async () => {
    await startSlowSolve();
    await press('button', 'Cancel');
    expectText('Cancelled. The key is unchanged.');
    expect(field('Cipher alphabet')).toHaveDisplayValue(FIRST_KEY);
});

test('an edit during a solve drops its result', async () => {
    await startSlowSolve();
    await type('Input', 'other text');
    await wait(5000);
    expect(field('Cipher alphabet')).toHaveDisplayValue(FIRST_KEY);
    expect(control('button', 'Solve without key')).toBeOnTheScreen();
});

test('quick tab and cipher changes during a solve touch no key', async () => {
    await startSlowSolve();
    for (const [role, name] of [
        ['tab', 'Tools'],
        ['tab', 'Cipher'],
        ['button', /^Cipher: /],
        ['radio', 'Caesar'],
        ['button', /^Cipher: /],
        ['radio', 'Substitution'],
    ]) {
        fireEvent.press(control(role, name));
    }
    await wait(5000);
    expect(field('Cipher alphabet')).toHaveDisplayValue(FIRST_KEY);
});

test('without the reference data, Solve and Fitness say so and the ciphers work', async () => {
    loadScorer
        .mockRejectedValueOnce(new ReferenceDataError())
        .mockRejectedValueOnce(new ReferenceDataError());
    await type('Input', 'Khoor');
    await press('button', 'Solve without key');
    expectText(/reference data could not be loaded/);
    expect(output()).toBe('Hello');
    await press('tab', 'Analysis');
    await press('button', 'Use cipher output');
    await press('radio', 'Fitness');
    expectText(/reference data could not be loaded/);
    await press('button', 'Try again');
    expectText(/This text is very short/);
});
