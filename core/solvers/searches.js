import { caesarSearch } from './caesar';
import { enigmaSearch } from './enigma';
import { substitutionSearch } from './substitution';
import { railFenceSearch, scytaleSearch } from './transposition';
import { vigenereSearch } from './vigenere';

/** The search of each cipher that has one, simplest first. docs/architecture.md says what a search does. */
export const SEARCHES = {
    caesar: caesarSearch,
    scytale: scytaleSearch,
    railFence: railFenceSearch,
    vigenere: vigenereSearch,
    substitution: substitutionSearch,
    enigma: enigmaSearch,
};
