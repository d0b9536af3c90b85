import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadScorer } from '../../core/fitness/load_scorer';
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
    type,
    wait,
} from '../support/app_driver';
import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, shareRight } from '../support/samples';

jest.mock('../../core/fitness/load_scorer', () => ({
    loadScorer: jest.fn(jest.requireActual('../../core/fitness/load_scorer').loadScorer),
}));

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
    while (!useSolverRun.getState().mostRestarts) await act(() => jest.advanceTimersToNextTimerAsync());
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

test('check 7: keyless Substitution, with the fitness that Analysis gives', async () => {
    await chooseCipher('Substitution');
    await type('Input', encrypt('substitution', ALPHABET_KEY, PLAIN));
    await press('button', 'Solve without key');
    expect(shareRight(output(), PLAIN)).toBeGreaterThanOrEqual(0.9);
    expectText(/no evidence for plain J Z/);
    const total = field(/^Total: /).props['aria-label'];
    await press('tab', 'Analysis');
    await press('button', 'Use cipher output');
    await press('radio', 'Fitness');
    expect(field(total)).toBeOnTheScreen();
    expect(field('Fitness: English-like')).toBeOnTheScreen();
});

test('a short text is refused', async () => {
    await chooseCipher('Substitution');
    await type('Input', 'too short');
    await press('button', 'Solve without key');
    expectText('Need at least 50 letters to solve');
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
    loadScorer.mockRejectedValueOnce(new Error('unreadable')).mockRejectedValueOnce(new Error('unreadable'));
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
