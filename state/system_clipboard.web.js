import copy from 'clipboard-copy';

// expo-clipboard reports success here even when the browser has refused.
export const writeClipboard = (text) => copy(text).then(() => true);
