import { AppText } from '../../../components/app_text';
import { Choice, optionsFrom } from '../../../components/choice';

const OPTIONS = optionsFrom({ letters: 'Letters only', all: 'Every character' });

/** Whether a transposition moves spaces and punctuation too. */
export function MovesChoice({ value = 'letters', onChange }) {
    return (
        <>
            <Choice
                joined
                showsLabel
                label="What moves"
                options={OPTIONS}
                value={value}
                onChange={onChange}
            />
            {value === 'all' && (
                <AppText kind="hint">
                    Spaces and punctuation move too, so Remove and blocks in Settings do not apply.
                </AppText>
            )}
        </>
    );
}
