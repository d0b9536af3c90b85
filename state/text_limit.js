import { withoutBlockSpaces } from '../core/text/blocks';
import { partsOf } from '../core/text/clear_parts';
import { fitsLimit, TOO_LONG } from '../core/text/message';
import { useDraft } from './draft';
import { notify, outdateNotice, refuse } from './notices';
import { useSettings } from './settings';

const shortenText = (text, isCiphertext = false) =>
    withoutBlockSpaces(text, isCiphertext || useSettings.getState().groupFive);

/** An input loses only the block spaces of its hidden part, and none under a key that moves spaces too. */
export function shortenInput(text) {
    const { cipher, mode, keys, clear } = useDraft.getState();
    if (keys[cipher].moves === 'all') return text;
    const { stretches, refill } = partsOf(text, clear);
    return refill(stretches.map((stretch) => shortenText(stretch, mode === 'decrypt')));
}

/**
 * Gives a text to `take` if a box can hold it, if need be without its block spaces, and says whether it did.
 * One too long is refused whole, since a cut text deciphers wrongly.
 */
export function offerText(text, take, shorten = shortenText) {
    const fitted = fitsLimit(text) ? text : shorten(text);
    if (!fitsLimit(fitted)) {
        refuse(`${TOO_LONG}, so nothing was changed.`);
        return false;
    }
    outdateNotice();
    take(fitted);
    if (fitted !== text) notify(`${TOO_LONG}, so the spaces between its blocks were left out.`);
    return true;
}
