import { traceLetter } from '../ciphers/enigma_machine';
import { ALPHABET, toCapitals } from '../text/alphabet';
import { strip } from './scene';

const [NAMES, WINDOWS, INWARD, OUTWARD] = [1.4, 2.5, 4, 5.6];
const STEPPED = ['The right rotor steps', 'The right and middle rotors step', 'All three rotors step'];

/** The machine from above: the reflector on the left, and the keys and lamps on the right. */
export function enigmaScene({ key, items, place, columns }) {
    if (items.length === 0) return null;
    const { before, windows, path } = traceLetter(ALPHABET.indexOf(items[place]), place, key);
    const letters = toCapitals(path);
    const parts = [`Refl. ${key.reflector}`, ...key.rotors, 'Plugs'];
    // Each part has its own slot, and then one for the letters on its right.
    const xOf = (slot) => 0.5 + (slot * (columns - 1.6)) / 9;
    const partXs = parts.map((_, i) => xOf(2 * i));
    const onPath = (step, y, slot) => ({
        x: xOf(slot),
        y,
        text: letters[step],
        kind: step % 9 === 0 ? 'chosen' : 'key',
    });
    const pathCells = [...letters].map((_, step) =>
        step < 5 ? onPath(step, INWARD, 9 - 2 * step) : onPath(step, OUTWARD, 2 * step - 9),
    );
    Object.assign(pathCells[9], { side: 'output', place });
    const arrow = (y, from, to) => ({
        points: [
            [from, y],
            [to, y],
        ],
        isChosen: true,
        hasArrow: true,
    });
    const moved = windows.filter((letter, i) => letter !== before[i]).length;

    return {
        rows: OUTWARD + 1.3,
        cells: [
            ...strip({
                y: 0,
                name: 'Input',
                side: 'input',
                textAt: (i) => items[i],
                chosen: place,
                count: items.length,
                columns,
            }),
            ...parts.map((text, i) => ({
                x: partXs[i],
                y: i % 4 === 0 ? WINDOWS + 0.3 : NAMES,
                text,
                kind: 'label',
            })),

            ...windows.map((letter, i) => ({
                x: partXs[i + 1],
                y: WINDOWS,
                text: ALPHABET[letter],
                kind: 'window',
            })),
            ...pathCells,
        ],
        boxes: partXs.map((x) => ({ x, top: INWARD - 0.6, bottom: OUTWARD + 0.6 })),
        lines: [
            ...partXs
                .slice(1)
                .flatMap((x) => [arrow(INWARD, x + 0.7, x - 0.7), arrow(OUTWARD, x - 0.7, x + 0.7)]),
            {
                points: [
                    [partXs[0] + 0.7, INWARD],
                    [partXs[0], INWARD],
                    [partXs[0], OUTWARD],
                    [partXs[0] + 0.7, OUTWARD],
                ],
                isChosen: true,
                hasArrow: true,
            },
        ],
        sentence:
            `${STEPPED[moved - 1]}, so the windows show ${toCapitals(windows)}, and ${letters[0]} leaves the plugboard as ${letters[1]}, ` +
            `the rotors as ${letters[4]}, the reflector as ${letters[5]}, the rotors again as ${letters[8]}, ` +
            `and the plugboard as ${letters[9]}.`,
    };
}
