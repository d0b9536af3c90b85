// Finds the plugs for a setting whose rotors are right, or nearly.
import { costOf } from '../../english/costs';
import { scramblersOf } from './machine';
import { OPENING_ONE, OPENING_TWO, PARTS } from './trigrams';

// Each stage has its share of the moves. Costs stray with the root of a text's length, so the first one's heat does too.
const stagesFor = (length) => [
    { table: 'rough', share: 1, from: 0.22 * Math.sqrt(length), to: 0.17 * Math.sqrt(length) },
    { table: 'fine', share: 0.35, from: 1.4, to: 0.8 },
];
const LETTERS_PER_STEP = 20000;

// How much dearer a move may be at a temperature of 1, for evenly spread draws.
const ALLOWANCES = Float32Array.from({ length: 256 }, (_, i) => PARTS * costOf((i + 0.5) / 256));

/**
 * Plugs `a` to `b`, or pulls their plug if they share one. The letters that this frees are plugged to each other
 * if `joins`. Gives the change in the number of plugs.
 */
function replug(board, a, b, joins) {
    const oldA = board[a];
    const oldB = board[b];
    board[oldA] = oldA;
    board[oldB] = oldB;
    if (oldA === b) return -1;
    board[a] = b;
    board[b] = a;
    if (oldA === a || oldB === b) return oldA === a && oldB === b ? 1 : 0;
    if (!joins) return -1;
    board[oldA] = oldB;
    board[oldB] = oldA;
    return 0;
}

/** How many plugs a board has beyond the known ones. */
export function addedPlugs(known, board) {
    let plugs = 0;
    for (let letter = 0; letter < 26; letter++) if (board[letter] > letter) plugs++;
    return plugs - known.plugs.length;
}

/** `decipher` and `trigramCost` in one loop, for rotors that stay as they are. */
function costOfBoard(costs, board, scramblers, letters, length) {
    let cost = 0;
    let two = OPENING_TWO;
    let one = OPENING_ONE;
    for (let i = 0, row = 0; i < length; i++, row += 26) {
        const letter = board[scramblers[row + board[letters[i]]]];
        cost += costs[two + letter];
        two = (one + letter) * 26;
        one = letter * 26;
    }
    return cost;
}

/** Gives the cost of a setting's first `length` letters by any table, under any board. */
function createBoardCost(puzzle, setting, length) {
    const { letters, plain, crib, cribCost } = puzzle;
    const { cribPlace } = setting;
    const scramblers = scramblersOf(puzzle, setting, length);
    return (costs, board) => {
        const cost = costOfBoard(costs, board, scramblers, letters, length);
        if (cribPlace === undefined) return cost;
        for (let i = cribPlace, end = Math.min(length, i + crib.length); i < end; i++)
            plain[i] = board[scramblers[i * 26 + board[letters[i]]]];
        return cost + cribCost(plain, length, cribPlace);
    };
}

/** The setting with the board that about so many random `moves` lead to. */
export function* anneal(puzzle, setting, length, moves) {
    const { known, draw, trigrams } = puzzle;
    const { loose, spare } = known;
    const costWith = createBoardCost(puzzle, setting, length);
    const board = setting.board.slice();
    let added = addedPlugs(known, board);
    let cost;

    function tryMove(costs, heat) {
        const drawn = draw();
        const a = loose[(drawn >> 9) % loose.length];
        const b = loose[(drawn >> 19) % loose.length];
        if (a === b) return;
        const oldA = board[a];
        const oldB = board[b];
        const change = replug(board, a, b, drawn & 256);
        const tried = added + change > spare ? Infinity : costWith(costs, board);
        if (tried - cost < heat * ALLOWANCES[drawn & 255]) {
            cost = tried;
            added += change;
            return;
        }
        board[a] = oldA;
        board[oldA] = a;
        board[b] = oldB;
        board[oldB] = b;
    }

    for (const { table, share, from, to } of stagesFor(length)) {
        const costs = trigrams[table];
        const count = share * moves;
        cost = costWith(costs, board);
        for (let move = 0; move < count; yield)
            for (const end = Math.min(count, move + LETTERS_PER_STEP / length); move < end; move++)
                tryMove(costs, from + ((to - from) * move) / count);
    }
    return { ...setting, board };
}

/** The setting under each board that is one move from its own. */
export function neighboursOf({ known }, setting) {
    const { loose, spare } = known;
    const room = spare - addedPlugs(known, setting.board);
    const neighbours = [];
    for (const a of loose)
        for (const b of loose.filter((letter) => letter > a))
            for (const joins of [false, true]) {
                const board = setting.board.slice();
                const change = replug(board, a, b, joins);
                if (change <= room) neighbours.push({ ...setting, board });
                if (change >= 0) break;
            }
    return neighbours;
}
