import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/buttons';
import { TextField } from '../../../components/text_field';
import { alphabetFromKeyword } from '../../../core/ciphers/substitution';
import { capitalsOf } from '../../../core/text/message';
import { readCapitals } from '../../../core/typed_values';
import { AlphabetMap } from './alphabet_map';

function KeywordHelper({ onBuild }) {
    const [keyword, setKeyword] = useState('');
    const hasLetters = capitalsOf(keyword) !== '';
    const build = () => hasLetters && onBuild(alphabetFromKeyword(keyword));
    return (
        <TextField
            label="Keyword"
            keypad="letters"
            hint="Builds the alphabet from the keyword’s letters, then the rest of A–Z."
            value={keyword}
            onChange={setKeyword}
            onSubmitEditing={build}
            after={
                <ActionButton label="Build" spoken="Build alphabet" disabled={!hasLetters} onPress={build} />
            }
        />
    );
}

export function SubstitutionPanel({ typedKey, bind }) {
    const alphabet = bind('alphabet');
    return (
        <>
            <TextField label="Cipher alphabet" keypad="letters" textStyle={styles.alphabet} {...alphabet} />
            <AlphabetMap cipherAlphabet={[...readCapitals(typedKey.alphabet)]} />
            <KeywordHelper onBuild={alphabet.onChange} />
        </>
    );
}

const styles = StyleSheet.create({
    // All 26 letters fit the narrowest phone.
    alphabet: { fontSize: 14, letterSpacing: 0 },
});
