import { notify, refuse } from './notices';
import { writeClipboard } from './system_clipboard';

export async function copyText(text) {
    if (await writeClipboard(text).catch(() => false)) notify('Copied');
    else refuse('Could not copy. Select the text and copy it by hand.');
}
