// Counts the corpora and writes assets/english. The same corpora always give the same bytes.
import { writeFileSync } from 'node:fs';

import { ALPHABET } from '../../core/text/alphabet';
import { wordsOf } from '../../core/text/message';
import { CORPORA } from './corpora';
import { letterFrequencies, quadgramTables, spacedQuadgrams } from './letter_tables';
import { wordTables } from './word_tables';

const write = (name, data) => writeFileSync(`assets/english/${name}.json`, `${JSON.stringify(data)}\n`);

// A set, because the sources repeat many sentences.
const distinctSentences = new Set();
const firstWords = [];
for (const [name, readSentences] of Object.entries(CORPORA)) {
    let letters = 0;
    for (const sentence of readSentences()) {
        const line = wordsOf(sentence).join(' ').replace(/'/g, '');
        if (line === '' || distinctSentences.has(line)) continue;
        distinctSentences.add(line);
        // A dictionary's glosses begin with “a” far more often than any message does.
        if (name !== 'wordNet') firstWords.push(line.split(' ', 1)[0]);
        letters += line.replace(/ /g, '').length;
    }
    console.log(`${name}: ${letters.toLocaleString('en')} letters`);
}

const words = [...distinctSentences].flatMap((line) => line.split(' '));

write('letter_frequencies', letterFrequencies(words));
quadgramTables(words).forEach((table, i) => write(`quadgrams/${ALPHABET[i].toLowerCase()}`, table));
write('word_model', { spacedQuadgrams: spacedQuadgrams(words), ...wordTables(words, firstWords) });
