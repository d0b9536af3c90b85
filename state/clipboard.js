import { setStringAsync } from 'expo-clipboard';

import { notify, notifyError } from './notices';

export async function copyText(text) {
    if (await setStringAsync(text).catch(() => false)) notify('Copied');
    else notifyError('Could not copy. Select the text and copy it by hand.');
}
