import { countCharacters } from './message';

// Line breaks, and marks that nobody would count as a character: accents, invisible ones and broken halves.
const HOLDS_ITS_PLACE = /^[\n\r\u0085\u2028\u2029\p{M}\p{Cf}\p{Cs}]$/u;
// Only these can hold a place, and they are far quicker to find.
const UNUSUAL = /([^ -~]+)/;

/** The text in runs that alternate: characters that move, and characters that hold their place. */
function runsOf(text) {
    const runs = [''];
    text.split(UNUSUAL).forEach((part, i) => {
        for (const piece of i % 2 === 0 ? [part] : part) {
            if (i % 2 === 1 && HOLDS_ITS_PLACE.test(piece)) runs.push(piece, '');
            else runs[runs.length - 1] += piece;
        }
    });
    return runs;
}

const charactersOf = (text) => (/[\ud800-\udfff]/.test(text) ? [...text] : text.split(''));

/** The characters that an every-character transposition moves, and `refill`, which puts others in their places. */
export function takeMoving(text) {
    const runs = runsOf(text);
    const moving = runs.filter((_, i) => i % 2 === 0);
    function refill(characters) {
        let next = 0;
        const refilled = (run) => characters.slice(next, (next += countCharacters(run))).join('');
        return runs.map((run, i) => (i % 2 === 0 ? refilled(run) : run)).join('');
    }
    return { characters: charactersOf(moving.join('')), refill };
}
