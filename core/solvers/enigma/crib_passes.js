// Ten plugs leave six letters unplugged. So the bombe need never try all 26 plugs for a letter: each pass bets that
// one letter has none, and a few such bets cost far less.
import { createBombe } from './bombe';
import { EVERY_LETTER, SLOW_SIZE, steppingOf } from './machine';
import { linksAt, menuOf, placesOfCrib } from './menu';
import { steppingsWithin } from './stepping';

const UNPLUGGED = 6 / 26;
const FITTED_LETTERS = 100;
// A survivor has most of its plugs already, so few moves finish it.
const FOLLOW_UP = { fits: 3, climbs: 1, moves: 500 };
// A link takes about as long as this many letters of a scan.
const LINK_WORK = 5;

// The middle rotor turns alone within the words, or now and then takes the left one along.
const FAMILIES = [
    { chance: 0.96, steppings: EVERY_LETTER.map((right) => steppingOf(1, right)) },
    { chance: 0.04, steppings: EVERY_LETTER.map((right) => steppingOf(-1, right)) },
];

/** The menus of one place, each with its `work` for a start and its `chance` to be the first whose bet holds. */
function menusAt({ crib, letters, known }, place, length) {
    const links = linksAt(crib, letters, place);
    const plugged = EVERY_LETTER.filter((letter) => known.spare === 0 || known.board[letter] !== letter);
    const menuFrom = (settled) => {
        const menu = menuOf(links, settled);
        return { ...menu, settled, work: menu.steps * LINK_WORK + menu.survivors * 3 * length };
    };
    const certain = menuFrom(plugged);
    if (certain.survivors < 0.01 || known.spare === 0) return [{ ...certain, chance: 1 }];
    return [...new Set(links.flatMap(({ from, to }) => [from, to]))]
        .filter((letter) => !plugged.includes(letter))
        .map((letter) => menuFrom([...plugged, letter]))
        .sort((a, b) => a.work - b.work)
        .map((menu, tried) => ({ ...menu, chance: UNPLUGGED * (1 - UNPLUGGED) ** tried }));
}

/** A pass for each place of the known words, each menu there, and each family of steppings. */
export function* cribPasses(puzzle) {
    const { crib, letters } = puzzle;
    const passes = [];
    for (const { place, chance: placeChance } of placesOfCrib(puzzle)) {
        const length = Math.min(letters.length, Math.max(FITTED_LETTERS, place + crib.length));
        const shared = { ...FOLLOW_UP, length, steppings: steppingsWithin(length), costOf: puzzle.roughCost };
        for (const { links, settled, work, chance } of menusAt(puzzle, place, length))
            for (const { steppings, chance: familyChance } of FAMILIES)
                passes.push({
                    ...shared,
                    chance: placeChance * chance * familyChance,
                    scanWork: SLOW_SIZE * work,
                    createScan: () => createBombe(puzzle, { place, links, settled, steppings, length }),
                });
        yield;
    }
    return passes;
}
