import { create } from 'zustand';

import { DEFAULT_FORMAT } from '../core/text/message';

export const DEFAULT_SETTINGS = { theme: 'system', ...DEFAULT_FORMAT, showsPicture: true };

export const SETTING_VALUES = {
    theme: ['system', 'light', 'dark'],
    nonLetters: ['keep', 'remove'],
    outputCase: ['preserve', 'upper'],
    groupFive: [false, true],
    showsPicture: [false, true],
};

export const useSettings = create(() => DEFAULT_SETTINGS);

export const changeSettings = (changes) => useSettings.setState(changes);
