// Counts the corpora and writes assets/english. The same corpora always give the same bytes.
import { writeFileSync } from 'node:fs';

import { wordsOf } from '../../core/text/message';
import { CORPORA } from './corpora';
import { letterFrequencies, quadgramsByScore, spacedQuadgrams } from './letter_tables';
import { wordTables } from './word_tables';

const write = (name, data, indent) =>
    writeFileSync(`assets/english/${name}.json`, `${JSON.stringify(data, null, indent)}\n`);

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
// A line for each score, so that a search of the file finds any quadgram's.
write('quadgrams', quadgramsByScore(words), 1);
write('word_model', { spacedQuadgrams: spacedQuadgrams(words), ...wordTables(words, firstWords) });
