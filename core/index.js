export { applyCipher } from './ciphers';
export { loadScorer } from './fitness/load_scorer';
export { createScorer } from './fitness/scorer';
export { solveCaesar } from './solvers/caesar';
export { solveSubstitution } from './solvers/substitution';
