import * as fc from 'fast-check';

import { CIPHERS, isEditableKey, readKey } from '../../core/ciphers';
import { randomKey } from '../../core/ciphers/random_key';
import { placeRotor } from '../../core/ciphers/enigma';
import { traceLetter } from '../../core/ciphers/enigma_machine';
import { ALPHABET, toCapitals, toLetters } from '../../core/text/alphabet';
import { decrypt, encrypt, seededRandom } from '../support/samples';

const enigma = (changes) => ({ ...CIPHERS.enigma.defaultKey, ...changes });
const seeds = fc.integer({ min: 1, max: 2 ** 30 });
const withRightRotor = (name, positions) =>
    enigma({ rotors: placeRotor(['I', 'II', 'III'], 2, name), positions });

// An Army message of 7 July 1941, as published by Geoff Sullivan and Frode Weierud.
const BARBAROSSA = {
    rotors: ['II', 'IV', 'V'],
    rings: 'BUL',
    positions: 'BLA',
    plugs: 'AV BS CG DL FU HZ IN KM OW RX',
};

test.each([
    [{}, 'AAAAA', 'BDZGO'],
    [{ rings: 'BBB' }, 'AAAAA', 'EWTYX'],
    [{ positions: 'ADU' }, 'HELLO', 'IBXXX'],
    [BARBAROSSA, 'AUFKLXABTEILUNGXVONXKURTINOWA', 'EDPUDNRGYSZRCXNUYTPOMRMBOFKTB'],
    // CyberChef's answers for the double step, without and with ring settings.
    [{ positions: 'ADS' }, 'AAAAAAAA', 'ZEEQIBMG'],
    [{ rings: 'QCH', positions: 'ADF' }, 'A'.repeat(26), 'TEVFKUTIIWEDWVIJPMVPGDEZSP'],
])('%j turns %s into %s and back', (changes, plain, encrypted) => {
    expect(encrypt('enigma', enigma(changes), plain)).toBe(encrypted);
    expect(decrypt('enigma', enigma(changes), encrypted)).toBe(plain);
});

// The wiring, and the window letter at which the neighbour has just moved, as CyberChef publishes them.
describe.each([
    ['I', 'EKMFLGDQVZNTOWYHXUSPAIBRCJ', 'R'],
    ['II', 'AJDKSIRUXBLHWTMCQGZNPYFVOE', 'F'],
    ['III', 'BDFHJLCPRTXVZNYEIWGAKMUSQO', 'W'],
    ['IV', 'ESOVPZJAYQUIRHXLNFTGKDCMWB', 'K'],
    ['V', 'VZBRGITYUPSDNHLXAWMJQOFECK', 'A'],
])('rotor %s', (name, wiring, turnover) => {
    test('has its published wiring', () => {
        const pastRotor = (letter) => traceLetter(letter, 0, withRightRotor(name, 'AAZ')).path[2];
        expect(toCapitals(toLetters(ALPHABET).map(pastRotor))).toBe(wiring);
    });

    test(`moves its neighbour only on reaching ${turnover}`, () => {
        const windows = Array.from(ALPHABET, (start) =>
            toCapitals(traceLetter(0, 0, withRightRotor(name, `AA${start}`)).windows),
        );
        expect(windows.filter((shown) => !shown.startsWith('AA'))).toEqual([`AB${turnover}`]);
    });
});

test.each([
    ['B', 'AY BR CU DH EQ FS GL IP JX KN MO TZ VW'],
    ['C', 'AF BV CP DJ EI GO HY KR LZ MX NW QT SU'],
])('reflector %s has its published pairs', (reflector, pairs) => {
    const reflected = Array.from(toLetters(ALPHABET), (letter) =>
        toCapitals(traceLetter(letter, 0, enigma({ reflector })).path.slice(4, 6)),
    );
    const published = pairs.split(' ').flatMap((pair) => [pair, pair[1] + pair[0]]);
    expect(reflected.sort()).toEqual(published.sort());
});

test('the middle rotor steps twice in a row', () => {
    const windowsAt = (place) => toCapitals(traceLetter(0, place, enigma({ positions: 'ADU' })).windows);
    expect([0, 1, 2, 3].map(windowsAt)).toEqual(['ADV', 'AEW', 'BFX', 'BFY']);
});

test('no letter maps to itself', () => {
    fc.assert(
        fc.property(seeds, fc.stringMatching(/^[A-Z]$/), (seed, letter) => {
            const key = randomKey('enigma', seededRandom(seed));
            expect(encrypt('enigma', key, letter.repeat(700))).not.toContain(letter);
        }),
    );
});

test.each(['ab cd', 'AB,CD', 'A-B C-D', 'ABCD', ' AB-CD '])('plugs may be typed %j', (plugs) => {
    expect(readKey('enigma', enigma({ plugs })).key.plugs).toEqual(['AB', 'CD']);
});

describe.each(['rings', 'positions'])('%s', (field) => {
    test.each([
        'BUL',
        ' b u l',
        'B-U-L',
        '02 21 12',
        '2,21,12',
        '02-21-12',
        '022112',
        'B 21 L',
        '０２ ２１ １２',
    ])('may be typed %j', (typed) =>
        expect(readKey('enigma', enigma({ [field]: typed })).key[field]).toBe('BUL'),
    );

    test.each(['', 'BU', 'BULL', '02 21', '00 21 12', '02 27 12', '22112', 'BU?', 'BUЛ'])(
        'typed %j is named as the fault, and is no damage',
        (typed) => {
            const key = enigma({ [field]: typed });
            expect(readKey('enigma', key)).toEqual({ field, error: expect.stringMatching(/three letters/) });
            expect(isEditableKey('enigma', key)).toBe(true);
        },
    );
});

describe('what a search may rely on', () => {
    const { readKnown, asFound } = CIPHERS.enigma;
    const typed = enigma({ rings: '02 21 12', positions: 'B?', plugs: 'ab' });

    test('is the parts marked, made clean, and the plugs', () => {
        expect(readKnown(typed, { reflector: true, rings: true, positions: false, morePlugs: true })).toEqual(
            {
                known: { reflector: 'B', rings: 'BUL', plugs: ['AB'], morePlugs: true },
            },
        );
    });

    test('names a bad value in a part marked', () => {
        expect(readKnown(typed, { positions: true }).error).toMatch(/^Positions need/);
    });

    test('leaves out the plugs that a search added, until they are edited or called complete', () => {
        const found = asFound(enigma({ plugs: ['BA', 'CD'] }), { plugs: ['AB'] });
        const plugsOf = (key, morePlugs) => readKnown(key, { morePlugs }).known.plugs;
        expect(plugsOf(found, true)).toEqual(['BA']);
        expect(plugsOf(found, false)).toEqual(['BA', 'CD']);
        expect(plugsOf({ ...found, plugs: 'CD' }, true)).toEqual(['CD']);
    });
});

test('a rotor in use changes places', () => {
    expect(placeRotor(['I', 'II', 'III'], 0, 'III')).toEqual(['III', 'II', 'I']);
});
