// What a result claims. A verdict is given only on the key in use.
const VERDICTS = {
    english: { tone: 'accent', text: 'Reads as English', clause: 'reads as English' },
    doubtful: { tone: 'caution', text: 'May be partly right', clause: 'may be partly right' },
    notEnglish: { tone: 'caution', text: 'Does not read as English', clause: 'does not read as English' },
};

/** The `Message` that heads a result. */
export function headlineOf({ candidates, inUse, title, isAlreadyEnglish }) {
    if (isAlreadyEnglish) return { tone: 'muted', text: 'The input is already English' };
    if (title) {
        const reading = inUse ? ` The rest ${VERDICTS[inUse.verdict].clause}.` : '';
        return {
            tone: 'caution',
            text: 'The first line looks like a title',
            detail: `“${title.line}” is not ciphertext.${reading}`,
        };
    }
    if (candidates.length === 0) return { tone: 'caution', text: 'No cipher here reads this text' };
    if (!inUse) return { tone: 'muted', text: 'The key has changed' };
    const { tone, text } = VERDICTS[inUse.verdict];
    return { tone, text };
}

/** What to make of the run as a whole, and what to try next. */
export function adviceOn({ candidates: [best], title, isAlreadyEnglish, ranOutOfTime }) {
    if (isAlreadyEnglish) return 'It needs no key. To encipher it, choose Encrypt.';
    const time = ranOutOfTime ? 'Time ran out before the search ended. ' : '';
    if (title) return time;
    if (!best) return `${time}It may be too short, in another language, or in Enigma or another cipher.`;
    if (best.verdict === 'notEnglish') {
        return `${time}The text may be too short or in another language. If it may be in another cipher, try Find the cipher.`;
    }
    return time;
}
