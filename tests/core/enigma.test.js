import * as fc from 'fast-check';

import { CIPHERS, readKey } from '../../core/ciphers';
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

test('a rotor in use changes places', () => {
    expect(placeRotor(['I', 'II', 'III'], 0, 'III')).toEqual(['III', 'II', 'I']);
});
