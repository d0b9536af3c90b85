import { dropInvisible } from './text/fold';
import { countCharacters } from './text/message';

const MAX_TITLE_LENGTH = 60;

/** Checks the title of a saved item. Gives the trimmed `{ title }` or `{ error }`. */
export function readTitle(typed) {
    const title = typed.replace(/\s+/g, ' ').trim();
    if (dropInvisible(title).trim() === '') return { error: 'Enter a title' };
    if (countCharacters(title) > MAX_TITLE_LENGTH) {
        return { error: `Title can have at most ${MAX_TITLE_LENGTH} characters` };
    }
    return { title };
}
