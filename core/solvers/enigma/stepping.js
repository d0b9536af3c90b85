// A scan finds a **lead**: `{ rig, place, row, right, board }`, the offsets at one place in the text. It says nothing
// of when the rotors turn, so the lead is tried under each stepping that the known parts allow.
import { costOf } from '../../english/costs';
import { decipher, EVERY_LETTER, legAt, MIDDLE_STRIDE, rowOf, steppingOf, windowsOf, wrap } from './machine';

const SHORT_TEXT = 100;
const LETTERS_PER_STEP = 8000;

/** One of each family of steppings that differ within `length` letters; or every so many, as a rough grid. */
export function steppingsWithin(length, middleStride = 1, rightStride = 1) {
    // A middle rotor just past its notch is the furthest from moving the left one.
    const middles = [1];
    for (let turns = middleStride >> 1; turns <= Math.min(24, Math.ceil(length / 26)); turns += middleStride)
        middles.push(-turns);
    const rights = EVERY_LETTER.filter((right) => right % rightStride === 0);
    return middles.flatMap((middle) => rights.map((right) => steppingOf(middle, right)));
}

/** Those that move either the turnover or the double step from where a stepping has them; for a short text, all. */
export function steppingsNear(stepping, length) {
    const isNear = (other) =>
        other % 26 === stepping % 26 || wrap(Math.floor(other / 26) - Math.floor(stepping / 26) + 1) <= 2;
    return steppingsWithin(length).filter((other) => length < SHORT_TEXT || isNear(other));
}

/** The setting that has a lead's offsets at its place, under a stepping. */
export function settingOf({ legsOf }, { rig, place, row, right, board, cribPlace }, stepping) {
    const leg = legAt(legsOf(stepping), place);
    return {
        rig,
        left: wrap((row % MIDDLE_STRIDE) / 26 - leg.left),
        middle: wrap(Math.floor(row / MIDDLE_STRIDE) - leg.middle),
        right: wrap(right - place - 1),
        stepping,
        board,
        cribPlace,
    };
}

/** A setting's offsets at a place. */
export function leadOf({ legsOf }, { rig, left, middle, right, stepping, board, cribPlace }, place) {
    const leg = legAt(legsOf(stepping), place);
    const row = rowOf(left + leg.left, middle + leg.middle);
    return { rig, place, row, right: wrap(right + place + 1), board, cribPlace };
}

const steppingAt = (rig, positions) =>
    steppingOf(positions[1] - rig.middleNotch, positions[2] - rig.rightNotch);

/** The one setting of a rig whose rings and start are both known. */
export function givenSetting({ rings, positions, board }, rig) {
    const [left, middle, right] = positions.map((window, slot) => wrap(window - rings[slot]));
    return { rig, left, middle, right, stepping: steppingAt(rig, positions), board };
}

/** The settings of a lead: under the `steppings`, or under those that the known rings or start allow. */
export function settingsOf(puzzle, lead, steppings) {
    const { rings, positions } = puzzle.known;
    const { rig } = lead;
    if (rings && positions)
        return [{ ...givenSetting(puzzle.known, rig), board: lead.board, cribPlace: lead.cribPlace }];
    if (positions) return [settingOf(puzzle, lead, steppingAt(rig, positions))];
    if (!rings) return steppings.map((stepping) => settingOf(puzzle, lead, stepping));

    const right = lead.right - lead.place - 1 + rings[2] - rig.rightNotch;
    const middleThen = wrap(Math.floor(lead.row / MIDDLE_STRIDE) + rings[1] - rig.middleNotch);
    return EVERY_LETTER.map((middle) => steppingOf(middle, right))
        .filter(
            (stepping, middle) =>
                wrap(middle + legAt(puzzle.legsOf(stepping), lead.place).middle) === middleThen,
        )
        .map((stepping) => settingOf(puzzle, lead, stepping));
}

/** The cost that the rotors turn as they do under a stepping. Many steppings never move the left rotor. */
export function steppingCost({ known, legsOf, letters: { length } }, stepping) {
    if (known.hasStepping) return 0;
    const legs = legsOf(stepping);
    const rights = legs.length === 1 ? 27 - length : 1;
    const middles = legs[legs.length - 1].left === legs[0].left ? Math.max(1, 26 - legs.length) : 1;
    return costOf((rights * middles) / (26 * 26));
}

export const byCost = (a, b) => a.cost - b.cost;

/** Gives each setting the `cost` of its first `length` letters, and sorts them by it. */
export function* rank(puzzle, settings, length, priceOf) {
    let done = 0;
    for (const setting of settings) {
        setting.cost = priceOf(decipher(puzzle, setting, length), length, setting);
        if ((done += length) < LETTERS_PER_STEP) continue;
        done = 0;
        yield;
    }
    return settings.sort(byCost);
}

/** Of the settings that turn the rotors just as this one does all through the text, the one whose rings come first. */
export function withPlainestRings(puzzle, setting) {
    const { known, legsOf } = puzzle;
    if (known.hasStepping) return setting;
    const turnsOf = ({ stepping }) => JSON.stringify(legsOf(stepping));
    const turns = turnsOf(setting);
    const plainest = (steppingWith) => ({
        ...setting,
        stepping: EVERY_LETTER.map(steppingWith).find((stepping) => turnsOf({ stepping }) === turns),
    });
    const { rig, middle, right } = setting;
    setting = plainest((ring) => steppingAt(rig, [0, middle + ring, windowsOf(setting)[1]]));
    return plainest((ring) => steppingAt(rig, [0, windowsOf(setting)[0], right + ring]));
}
