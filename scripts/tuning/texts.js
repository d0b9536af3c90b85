// The texts that the limits are set on. Neither the reference data nor the benchmark's passages share a source with them.
import { fold } from '../../core/text/fold';
import { capitalsOf } from '../../core/text/message';
import { mascOf, NLTK, readFolder, rejoinContractions } from '../reference_data/corpora';

const PASSAGE_LETTERS = 420;
const LANGUAGES = ['danish', 'dutch', 'french', 'german', 'italian', 'portuguese', 'spanish', 'swedish'];

/** The corpora set punctuation apart from its words. */
const asTyped = (sentence) =>
    rejoinContractions(
        fold(sentence)
            .replace(/&\w+;|["“”]/g, ' ')
            .replace(/ ' (s\b)?/g, "'$1 "),
    )
        .replace(/\s+/g, ' ')
        .replace(/ ([,.;:!?)])|(\() /g, '$1$2')
        .trim();

/** `count` evenly spaced runs of whole sentences. */
function passagesOf(sentences, count) {
    const passages = [''];
    for (const sentence of new Set(sentences.map(asTyped))) {
        if (capitalsOf(passages.at(-1)).length >= PASSAGE_LETTERS) passages.push('');
        passages.push(`${passages.pop()} ${sentence}`.trim());
    }
    return Array.from({ length: count }, (_, i) => passages[Math.floor((i * (passages.length - 1)) / count)]);
}

const linesIn = (folder, isWanted, encoding) =>
    readFolder(`${NLTK}/${folder}`, isWanted, encoding).flatMap((text) => text.split('\n'));

const inTurn = (lists) => lists[0].flatMap((_, i) => lists.map((list) => list[i]));

const debate = (language) => linesIn(`europarl_raw/${language}`, (name) => name.startsWith('ep-00-01'));
const news = linesIn('rte', (name) => /^rte[23].*xml$/.test(name)).flatMap(
    (line) => line.match(/<t>(.*)<\/t>/)?.[1] ?? [],
);
const filmPlots = linesIn('subjectivity', (name) => name.startsWith('plot'), 'latin1');
const jokes = mascOf((kind) => kind === 'jokes');

/** 600 passages, with the four kinds in turn. */
export const ENGLISH = inTurn(
    [debate('english'), news, filmPlots, jokes].map((kind) => passagesOf(kind, 150)),
);

/** 400 passages, with the eight languages in turn. */
export const FOREIGN = inTurn(LANGUAGES.map((language) => passagesOf(debate(language), 50)));
