import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, UIManager } from 'react-native';

import App from '../../App';
import { analysisHistory, useAnalysedText } from '../../state/analysis_text';
import { useDatabase } from '../../state/database';
import { DEFAULT_DRAFT, draftHistory } from '../../state/draft';
import { useNotice } from '../../state/notices';
import { useOutput } from '../../state/output';
import { useSavedItems } from '../../state/saved_items';
import { useScorer } from '../../state/scorer';
import { useSettings } from '../../state/settings';
import { useSolverRun } from '../../state/solver_run';
import { useTabs } from '../../state/tabs';
import { insertDisk } from './sqlite_on_sql_js';

const STORES = [
    useAnalysedText,
    useDatabase,
    useNotice,
    useOutput,
    useSavedItems,
    useScorer,
    useSettings,
    useSolverRun,
    useTabs,
];

/** Lets timers and writes run. The default is just past the debounce. */
export const wait = (ms = 160) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app with nothing in memory, on whatever the database holds. */
export async function launch(props) {
    draftHistory.startFrom(DEFAULT_DRAFT);
    analysisHistory.startFrom({ text: '' });
    STORES.forEach((store) => store.setState(store.getInitialState(), true));
    render(<App {...props} />);
    await wait();
}

export async function relaunch() {
    await screen.unmountAsync();
    await launch();
}

/** Gives each test of a file fake timers and an empty database. */
export function freshInstallForEachTest() {
    beforeEach(async () => {
        jest.useRealTimers();
        await insertDisk();
        jest.useFakeTimers();
        AppState.addEventListener.mockClear();
        UIManager.hasViewManagerConfig = () => false;
    });
}

export const control = (role, name) => screen.getByRole(role, { name });

export const field = (label) => screen.getByLabelText(label);

/** As much of the output as is drawn. */
export const output = () =>
    within(screen.getByTestId('output'))
        .queryAllByText(/^/)
        .map((piece) => piece.props.children)
        .join('');

export async function press(role, name) {
    fireEvent.press(control(role, name));
    await wait(600);
}

export async function chooseCipher(name) {
    await press('button', /^Cipher: /);
    await press('radio', name);
}

export async function changeSetting(role, name) {
    await press('button', 'Settings');
    await press(role, name);
    await press('button', 'Back');
}

export async function type(label, text) {
    fireEvent.changeText(field(label), text);
    await wait();
}

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

export async function saveAs(title) {
    await press('button', 'Save');
    await type('Title', title);
    await press('button', 'Save');
}

export async function goToBackground() {
    await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
}
