// Storage may open after work has begun on the screen. Then there are two drafts, and neither may be lost.
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { changeDraft, DEFAULT_DRAFT, draftHistory, useDraft } from './draft';
import { notifyUntilRead } from './notices';
import { messageOf, newItem, refreshSavedItems } from './saved_items';
import { toSavedRow } from './stored_rows';

const TITLE = 'Earlier draft';

const isUntouched = (keys, cipher) => isEqual(keys[cipher], DEFAULT_DRAFT.keys[cipher]);

function addsToShown(stored) {
    const { cipher, inputText, keys } = stored;
    const shown = useDraft.getState();
    if (inputText !== '') return !isEqual(toSavedRow(stored), toSavedRow(shown));
    return !isUntouched(keys, cipher) && !isEqual(keys[cipher], shown.keys[cipher]);
}

/**
 * Puts the stored draft on an untouched screen. A screen in use stays as it is, and takes only the keys of the
 * other ciphers that it has left alone. Gives the stored draft if it is still to be kept, and else null.
 */
export function meetStoredDraft(stored, isAtLaunch) {
    const shown = useDraft.getState();
    if (isEqual(shown, DEFAULT_DRAFT)) {
        (isAtLaunch ? draftHistory.startFrom : draftHistory.commit)(stored);
        return null;
    }
    changeDraft({
        keys: mapValues(shown.keys, (key, cipher) =>
            cipher !== shown.cipher && isUntouched(shown.keys, cipher) ? stored.keys[cipher] : key,
        ),
    });
    return addsToShown(stored) ? stored : null;
}

export async function keepAsItem(storage, draft) {
    await storage.save(newItem(TITLE, messageOf(draft)));
    notifyUntilRead(`Storage held another draft. It is now in Saved, as “${TITLE}”.`);
    refreshSavedItems();
}
