import { create } from 'zustand';

import { outdateNotice } from './notices';

/** The tab on show, and those that have been: they stay mounted, to keep their state and scroll position. */
export const useTabs = create(() => ({ current: 'cipher', visited: ['cipher'] }));

export function showTab(tab) {
    const { current, visited } = useTabs.getState();
    if (tab === current) return;
    outdateNotice();
    useTabs.setState({ current: tab, visited: visited.includes(tab) ? visited : [...visited, tab] });
}
