import { lacksWordSpaces } from '../../core/english/word_spaces';
import { ENGLISH } from '../support/samples';

const inBlocksOf = (size) => ENGLISH.replace(/[^a-z]/gi, '').replace(new RegExp(`.{${size}}`, 'g'), '$& ');

test.each([
    ['blocks of five', 'ANYSU FFICI ENTLY'],
    ['blocks with their punctuation', 'Meetm e,att heold mill.'],
    ['blocks that count digits', 'MEETA T10OC LOCKB YGATE 3'],
    ['blocks of four', inBlocksOf(4)],
    ['blocks with a letter lost', inBlocksOf(5).slice(1)],
    ['one run', 'meetmeatnoon\n'],
    ['a run on each line', 'wearediscovered\nfleeatoncetotheriver'],
    ['X for a space', 'MEETXMEXATXNOON. BRINGXIT'],
])('word breaks would help %s', (_, text) => expect(lacksWordSpaces(text)).toBe(true));

test.each([
    'meet me at noon',
    'hello',
    'The cat sat on the mat',
    'The fat cat ate the big rat',
    'The cat sat on the mat and the dog ate the rat',
    'Meet them here soon',
    'Seven geese marched',
    'under_the_old_stone_bridge',
    'Six extra boxes exist',
    ENGLISH,
])('%j has its word spaces', (text) => expect(lacksWordSpaces(text)).toBe(false));
