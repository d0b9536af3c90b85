import { caesar, SHIFT } from '../../../core/ciphers/caesar';
import { ALPHABET, toCapitals, toLetters } from '../../../core/text/alphabet';
import { AlphabetMap } from './alphabet_map';
import { Stepper } from './stepper';

export function CaesarPanel({ cleanKey, bind }) {
    return (
        <>
            <Stepper wraps limits={SHIFT} {...bind('shift')} />
            <AlphabetMap
                cipherAlphabet={cleanKey && toCapitals(caesar.run(toLetters(ALPHABET), cleanKey, 'encrypt'))}
            />
        </>
    );
}
