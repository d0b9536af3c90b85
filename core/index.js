export { coincidence } from './analysis/coincidence';
export { applyCipher } from './ciphers';
export { splitWords } from './english/word_breaks';
export { loadScorer } from './fitness/load_scorer';
export { createScorer } from './fitness/scorer';
export { solve } from './solvers/solve';
