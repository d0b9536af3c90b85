import { getRandomValues } from 'expo-crypto';

import { createRandom } from '../core/random';

/** The source of every key that the app draws. */
export const secureRandom = createRandom(getRandomValues);
