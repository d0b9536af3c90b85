import { useState } from 'react';

import { ActionButton } from '../../../components/buttons';
import { TextField } from '../../../components/text_field';
import { alphabetFromKeyword } from '../../../core/ciphers/substitution';
import { capitalsOf } from '../../../core/text/message';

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

export function SubstitutionPanel({ bindTyped, bindPicked }) {
    return (
        <>
            <TextField label="Cipher alphabet" keypad="letters" kind="longKey" {...bindTyped('alphabet')} />
            <KeywordHelper onBuild={bindPicked('alphabet').onChange} />
        </>
    );
}
