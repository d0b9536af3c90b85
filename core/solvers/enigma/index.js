import { adviceFor, refusalOf } from './limits';
import { search } from './search';

// The plan ends by itself well within this on a phone.
const TIME_LIMIT_MS = 15 * 60 * 1000;

export const enigmaSearch = {
    fewestLetters: 4,
    refusal: refusalOf,
    advice: adviceFor,
    timeLimitMs: () => TIME_LIMIT_MS,
    search,
};
