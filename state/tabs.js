import { create } from 'zustand';

/** The tab on show, and those that have been: they stay mounted, to keep their state and scroll position. */
export const useTabs = create(() => ({ current: 'cipher', visited: ['cipher'] }));

export function showTab(tab) {
    useTabs.setState(({ visited }) => ({
        current: tab,
        visited: visited.includes(tab) ? visited : [...visited, tab],
    }));
}
