const TOKENS = /[$£€#]?\d+(?:[.,:/ -]\d+)*|--+|[^]/gu;
const OPENS = /^[([{“‘«¿¡]$/;
// A letter that is no part of the cipher most often ends its word, as in café.
const CLOSES = /^[)\]}”’»,.;:!?…%\p{L}]$/u;
const JOINS = /^[-/_@]$/;
const STRAIGHT_QUOTES = ['"', "'"];

/**
 * Gives `respace(gap, { isFirst, isLast, isAfterS })`, to be called with the gaps between a text's words in turn. It gives
 * each its spaces as they are typed: none after what opens, and none before what closes.
 */
export function createRespacer() {
    const openQuotes = new Set();

    function kindOf(token, mayBeApostrophe) {
        if (!STRAIGHT_QUOTES.includes(token)) {
            const joins = JOINS.test(token);
            return { opens: joins || OPENS.test(token), closes: joins || CLOSES.test(token) };
        }
        // With no quote open, a mark straight after a plural is an apostrophe.
        const closes = openQuotes.delete(token) || (token === "'" && mayBeApostrophe);
        if (!closes) openQuotes.add(token);
        return { opens: !closes, closes };
    }

    return function respace(gap, { isFirst, isLast, isAfterS }) {
        let [spaced, isOpen] = ['', isFirst];
        for (const token of gap.match(TOKENS) ?? []) {
            const { opens, closes } = kindOf(token, isAfterS && gap === token);
            spaced += isOpen || closes ? token : ` ${token}`;
            isOpen = opens;
        }
        return isOpen || isLast ? spaced : `${spaced} `;
    };
}
