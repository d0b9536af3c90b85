import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { useDraft } from '../../state/draft';
import { solveInCipher, stopSolving, useSolverRun } from '../../state/solver_run';
import {
    chooseCipher,
    control,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    relaunch,
    type,
    wait,
} from '../support/app_driver';
import { ANSWER, ENIGMA_PUZZLE, ENIGMA_TRAFFIC } from '../support/puzzles';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await chooseCipher('Enigma');
    await press('radio', 'Decrypt');
    await type('Input', ENIGMA_PUZZLE);
});
afterEach(() => Date.now.mockRestore?.());

async function typeKeySheet() {
    for (const [side, rotor] of Object.entries({ Left: 'II', Middle: 'IV', Right: 'V' })) {
        await press('button', new RegExp(`^${side} rotor`));
        await press('radio', rotor);
    }
    await type('Ring settings', '02 21 12');
    await type('Plugboard pairs', 'av bs cg');
}

async function markKnown(...parts) {
    for (const part of parts) await press('checkbox', new RegExp(`^${part}`));
}

describe('a key sheet', () => {
    test('is typed in letters or numbers, and the pickers follow', async () => {
        await typeKeySheet();
        await type('Start positions', 'bla');
        expect(output()).toBe(ANSWER);
        await press('button', 'Middle ring: U · 21');
        await press('radio', 'C · 03');
        expect(field('Ring settings')).toHaveDisplayValue('BCL');
    });

    test('half typed, names its fault, outlasts a restart, and can be finished by the pickers', async () => {
        await type('Ring settings', '02 2');
        await relaunch();
        expect(field('Ring settings')).toHaveDisplayValue('02 2');
        expect(screen.queryByText(/damaged/)).toBeNull();
        expectText('Rings need three letters, or numbers 01–26');
        await press('button', 'Right ring: –');
        await press('radio', 'L · 12');
        expect(field('Ring settings')).toHaveDisplayValue('BBL');
    });

    test('has nothing to mark in Encrypt', async () => {
        await press('radio', 'Encrypt');
        expect(screen.queryByRole('checkbox')).toBeNull();
    });
});

describe('with all but the start known', () => {
    beforeEach(async () => {
        await typeKeySheet();
        await markKnown('Rotors', 'Ring', 'Reflector');
    });

    test('the start is found, whatever its field holds', async () => {
        await type('Start positions', '?');
        await press('button', 'Solve without key');
        expectText('Reads as English');
        expect(output()).toBe(ANSWER);
        expect(field('Start positions')).toHaveDisplayValue('BLA');
    });

    test('a bad value in a known part is named', async () => {
        await type('Ring settings', '02 21 42');
        await press('button', 'Solve without key');
        expect(screen.getAllByText('Rings need three letters, or numbers 01–26')).toHaveLength(2);
        expect(field('Start positions')).toHaveDisplayValue('AAA');
    });

    test('a wrong known part is named as a possible cause', async () => {
        await press('radio', 'C');
        await press('button', 'Solve without key');
        expectText('Does not read as English');
        expectText(/parts marked as known/);
        expect(control('radio', 'C')).toBeChecked();
    });
});

describe('a long search', () => {
    const tap = (role, name) => fireEvent.press(control(role, name));

    async function runUntil(isFarEnough = () => false) {
        const goesOn = (run) => run.state === 'running' && !isFarEnough(run);
        while (goesOn(useSolverRun.getState())) await act(() => jest.advanceTimersToNextTimerAsync());
    }

    async function stop() {
        tap('button', 'Stop');
        await runUntil();
        Date.now.mockRestore();
    }

    // Fake time stands still while code runs. Moving it at each look at the clock makes the solver pause.
    async function start() {
        let now = Date.now();
        jest.spyOn(Date, 'now').mockImplementation(() => (now += 2));
        tap('button', 'Solve without key');
        await runUntil(({ progress }) => progress?.opening);
    }

    beforeEach(async () => {
        await type('Input', ENIGMA_TRAFFIC);
        await markKnown('Plugboard');
        useKeepAwake.mockClear();
        await start();
    });

    test('shows how far it has come, keeps the screen awake, and Stop keeps its best key', async () => {
        const { opening } = useSolverRun.getState().progress;
        expectText(/^\d+%, up to \d+ (s|min) left$/);
        expectText(opening);
        expect(useKeepAwake).toHaveBeenCalled();
        await stop();
        expectText(/^Stopped early, with the best key so far\./);
        expect(output().startsWith(useSolverRun.getState().result.candidates[0].opening)).toBe(true);
        expect(field('Plugboard pairs')).not.toHaveDisplayValue('');
    });

    test('does not hand its guesses to the next one as known plugs', async () => {
        await stop();
        await start();
        expect(useSolverRun.getState().job.known).toEqual({ plugs: [], morePlugs: true });
        await stop();
    });

    test('outlives other work, and its result replaces nothing until it is asked for', async () => {
        tap('radio', 'Encrypt');
        fireEvent.changeText(field('Input'), 'AAAAA');
        expectText('It goes on with the text and key that it began with.');
        await stop();
        await wait();
        expect(output()).toBe('BDZGO');
        const { opening } = useSolverRun.getState().waiting.candidates[0];
        await press('button', 'Show its text and key');
        expect(field('Input')).toHaveDisplayValue(ENIGMA_TRAFFIC);
        expect(output().startsWith(opening)).toBe(true);
        expectText(/^Stopped early/);
        await press('button', 'Undo');
        expect(output()).toBe('BDZGO');
    });

    test('has its result discarded only on request', async () => {
        tap('radio', 'Encrypt');
        await stop();
        await type('Input', 'AAAAA');
        expectText('The Enigma search has ended');
        await press('button', 'Discard');
        expect(screen.queryByText('The Enigma search has ended')).toBeNull();
        expect(output()).toBe('BDZGO');
    });

    test('is not ended by a solve from Analysis', async () => {
        act(() => solveInCipher('Khoor zruog'));
        expectText('A search is running in Cipher. Stop it there first.');
        expect(useDraft.getState().inputText).toBe(ENIGMA_TRAFFIC);
        await stop();
        expectText(/^Stopped early/);
    });

    test('says when it ends behind another tab', async () => {
        act(stopSolving);
        tap('tab', 'Tools');
        await runUntil();
        expectText('The search in Cipher has ended');
    });
});
