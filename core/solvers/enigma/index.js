import { adviceFor, refusalOf } from './limits';
import { search } from './search';

export const enigmaSearch = {
    fewestLetters: 4,
    refusal: refusalOf,
    advice: adviceFor,
    search,
};
