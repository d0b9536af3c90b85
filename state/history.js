import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { temporal } from 'zundo';
import { create, useStore } from 'zustand';

import { changeBetween } from '../core/text/change';
import { countCharacters } from '../core/text/message';
import { outdateNotice } from './notices';

/** How long typing must rest before the output, the analysis and the stored draft follow it. */
export const DEBOUNCE_MS = 150;

export const MOST_STEPS = 200;

// Longer than the time between two keys, and shorter than a breath between two sentences.
export const PAUSE_MS = 1000;

/** 'adds' or 'deletes' for one character, 'replaces' for a key pressed over a selection, or 'pastes'. */
function kindOfTyping(before, after) {
    const { added, removed } = changeBetween(before, after);
    if (countCharacters(added) > 1) return 'pastes';
    if (removed === '') return 'adds';
    return added === '' && countCharacters(removed) === 1 ? 'deletes' : 'replaces';
}

// A step ends where deleting begins, so that the text at its fullest can always be brought back.
const continuesRun = (last, kind) =>
    (kind === 'adds' && last !== 'pastes') || (kind === 'deletes' && last === 'deletes');

// The field last typed in, how and when. A pause, or any other change of a store, ends the run.
let run = null;

export const endTypingRun = () => (run = null);

/** A store that is changed only in steps which can be undone. Gives `[useValue, history]`. */
export function createWithHistory(initial) {
    const useValue = create(temporal(() => initial, { limit: MOST_STEPS }));
    const { undo, redo, pause, resume, clear } = useValue.temporal.getState();

    let isTyping = false;
    useValue.subscribe(() => {
        endTypingRun();
        outdateNotice();
    });

    /** Moves the undone states into the past, as if they had been redone and the present then chosen again. */
    function keepUndone(present) {
        const { pastStates, futureStates } = useValue.temporal.getState();
        if (futureStates.length === 0) return;
        const past = [...pastStates, present, ...[...futureStates].reverse()];
        useValue.temporal.setState({ pastStates: past.slice(-MOST_STEPS) });
    }

    function commit(changes) {
        const present = useValue.getState();
        if (isEqual({ ...present, ...changes }, present)) return;
        keepUndone(present);
        useValue.setState(changes);
    }

    const history = {
        /** Makes the changes as one step, or as none if they change nothing. */
        commit,

        /** As `commit`, for a `field` whose text was typed from `before` to `after`. A run of keys is one step. */
        type(changes, { field, before, after }) {
            if (before === after) return;
            const kind = kindOfTyping(before, after);
            const time = Date.now();
            if (run?.field === field && time - run.time < PAUSE_MS && continuesRun(run.kind, kind)) pause();
            isTyping = true;
            commit(changes);
            isTyping = false;
            resume();
            run = { field, kind, time };
        },

        /** Starts from this value, with nothing to undo. */
        startFrom(value) {
            useValue.setState(value);
            clear();
        },

        /** Calls `show` at once after each change, but after typing only once it rests. Returns a way to stop. */
        follow(show) {
            const showSoon = debounce(show, DEBOUNCE_MS);
            const unsubscribe = useValue.subscribe(() => {
                showSoon();
                if (!isTyping) showSoon.flush();
            });
            return () => [unsubscribe, showSoon.cancel].forEach((stop) => stop());
        },

        undo: () => undo(),
        redo: () => redo(),
        useCanUndo: () => useStore(useValue.temporal, ({ pastStates }) => pastStates.length > 0),
        useCanRedo: () => useStore(useValue.temporal, ({ futureStates }) => futureStates.length > 0),
    };
    return [useValue, history];
}
