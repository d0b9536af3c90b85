import { create } from 'zustand';

import { showTab } from './tabs';

/** The `part` of Cipher, 'input' or 'key', that another tab last sent something to. Each arrival is a new object. */
export const useArrival = create(() => ({ part: null }));

export function arriveInCipher(part) {
    showTab('cipher');
    useArrival.setState({ part });
}
