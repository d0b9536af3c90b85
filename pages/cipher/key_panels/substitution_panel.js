import { ActionButton } from '../../../components/buttons';
import { TextField } from '../../../components/text_field';
import { alphabetFromKeyword } from '../../../core/ciphers/substitution';
import { isBuiltByKeyword } from '../../../core/draft_rules';
import { capitalsOf } from '../../../core/text/message';

function KeywordHelper({ typedKey, onType, onBuild }) {
    const keyword = String(typedKey.keyword ?? '');
    const isBuilt = isBuiltByKeyword(typedKey);
    const canBuild = capitalsOf(keyword) !== '' && !isBuilt;
    const build = () => canBuild && onBuild(alphabetFromKeyword(keyword));
    return (
        <TextField
            label="Keyword"
            keypad="letters"
            hint={`${isBuilt ? 'The alphabet is' : 'Build makes the alphabet from'} the keyword’s letters, then the rest of A–Z.`}
            value={keyword}
            onChange={onType}
            onSubmitEditing={build}
            after={
                <ActionButton label="Build" spoken="Build alphabet" disabled={!canBuild} onPress={build} />
            }
        />
    );
}

export function SubstitutionPanel({ typedKey, bindTyped, bindPicked }) {
    return (
        <>
            <TextField label="Cipher alphabet" keypad="letters" kind="longKey" {...bindTyped('alphabet')} />
            <KeywordHelper
                typedKey={typedKey}
                onType={bindTyped('keyword').onChange}
                onBuild={bindPicked('alphabet').onChange}
            />
        </>
    );
}
