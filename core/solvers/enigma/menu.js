// Known words link each of their letters to a letter of the ciphertext. A **menu** is the order in which to follow
// those links from the letters whose plugs are settled, so that a wrong start contradicts itself as soon as it can.
import { probabilityOf } from '../../english/costs';
import { placeCost } from '../known_words';

const CLOSING_CHANCE = 0.1;
// One turnover at most falls within this many letters.
const MOST_LINKS = 26;

/** Whether the known words can stand at a place. The machine never puts a letter on itself. */
export const fitsAt = (crib, letters, place) =>
    place + crib.length <= letters.length && crib.every((letter, i) => letter !== letters[place + i]);

/** Each `place` where the known words can stand, if there are any, with the `chance` that they do. */
export function placesOfCrib({ crib, letters }) {
    const places = [...letters.keys()].filter((place) => crib.length > 0 && fitsAt(crib, letters, place));
    // After the opening, the close of a message is their likeliest place.
    const closing = (place) => (place + crib.length === letters.length ? CLOSING_CHANCE : 0);
    return places.map((place) => ({
        place,
        chance: probabilityOf(placeCost(place, places.length)) + closing(place),
    }));
}

/** Each link joins two letters, which are also its `ends` as bits, `at` a place within the words. */
export function linksAt(crib, letters, place) {
    return Array.from(crib.subarray(0, MOST_LINKS), (from, at) => {
        const to = letters[place + at];
        return { from, to, at, ends: (1 << from) | (1 << to) };
    });
}

export const bitsOf = (letters) => letters.reduce((bits, letter) => bits | (1 << letter), 0);

/** The next link to follow: one that closes a loop, or else the one that leads to the most others. */
function nextOf(links, reached, degrees) {
    let best;
    let most = 0;
    for (let i = 0; i < links.length; i++) {
        const link = links[i];
        const known = link.ends & reached;
        if (known === link.ends) return link;
        const degree = known === 0 ? 0 : degrees[known === 1 << link.from ? link.to : link.from];
        if (degree <= most) continue;
        best = link;
        most = degree;
    }
    return best;
}

/** The `links` in order, with a reckoning of the `steps` that a wrong start takes and the `survivors` it leaves. */
export function menuOf(links, settled) {
    const degrees = new Uint8Array(26);
    for (const { from, to } of links) for (const letter of [from, to]) degrees[letter]++;
    const [ordered, left] = [[], [...links]];
    let [reached, count, steps, survival] = [bitsOf(settled), settled.length, 0, 1];
    for (let link; (link = nextOf(left, reached, degrees)); reached |= link.ends) {
        ordered.push(...left.splice(left.indexOf(link), 1));
        // Each gap between the links so far is another place for the turnover.
        steps += survival * ordered.length;
        // A loop must give one letter of the 26. Any other link needs two letters that no plug has taken.
        const isLoop = (link.ends & reached) === link.ends;
        survival *= isLoop ? 1 / 26 : Math.max(0.2, 1 - (2 * count++ - 1) / 26) ** 2;
    }
    return { links: [...ordered, ...left], steps, survivors: survival * Math.max(1, ordered.length) };
}
