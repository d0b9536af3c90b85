import { solveCaesar } from './caesar';
import { solveSubstitution } from './substitution';

/** The keyless solver of each cipher that has one. */
export const SOLVERS = { caesar: solveCaesar, substitution: solveSubstitution };
