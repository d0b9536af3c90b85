import { Fragment, useState } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { IconButton } from '../../components/buttons';
import { formatCount } from '../../components/format';
import { Row } from '../../components/row';
import { CONTROL_RADIUS, themedStyles } from '../../theme';

// Thousands of styled runs at once would stall the screen.
const LETTERS_PER_PAGE = 500;
const SPOKEN_STRETCHES = 20;

/** The text with its weak stretches marked by underline and weight as well as colour, a page at a time. */
export function ShadedText({ letterCount, stretches }) {
    const styles = useStyles();
    const [wantedPage, setPage] = useState(0);
    const lastPage = Math.ceil(letterCount / LETTERS_PER_PAGE) - 1;
    const page = Math.min(wantedPage, lastPage);
    const from = page * LETTERS_PER_PAGE;
    const to = Math.min(from + LETTERS_PER_PAGE, letterCount);
    const runs = stretches(from, to);
    const marked = runs.filter(({ strength }) => strength !== 'good').map(({ text }) => text);

    return (
        <>
            <AppText kind="label">Where it reads as English</AppText>
            <Row
                accessible
                role="group"
                aria-label={`Marked as unlike English: ${marked.slice(0, SPOKEN_STRETCHES).join(', ') || 'nothing'}`}
            >
                <AppText kind="data">Ordinary</AppText>
                <AppText kind="data" style={styles.weak}>
                    Unusual
                </AppText>
                <AppText kind="data" style={styles.veryWeak}>
                    Very unusual
                </AppText>
            </Row>
            <AppText kind="cipher" style={styles.text} testID="shaded-text">
                {runs.map(({ strength, start, before, text, after }) => (
                    <Fragment key={start}>
                        {before}
                        {strength === 'good' ? text : <Text style={styles[strength]}>{text}</Text>}
                        {after}
                    </Fragment>
                ))}
            </AppText>
            {lastPage > 0 && (
                <View style={styles.pager}>
                    <IconButton
                        icon="chevron-left"
                        label="Earlier letters"
                        disabled={page === 0}
                        onPress={() => setPage(page - 1)}
                    />
                    <AppText kind="hint" style={styles.range}>
                        Letters {formatCount(from + 1)}–{formatCount(to)} of {formatCount(letterCount)}
                    </AppText>
                    <IconButton
                        icon="chevron-right"
                        label="Later letters"
                        disabled={page === lastPage}
                        onPress={() => setPage(page + 1)}
                    />
                </View>
            )}
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    text: { backgroundColor: palette.page, borderRadius: CONTROL_RADIUS, padding: 12, overflow: 'hidden' },
    weak: { backgroundColor: palette.cautionWash, textDecorationLine: 'underline' },
    veryWeak: { backgroundColor: palette.dangerWash, textDecorationLine: 'underline', fontWeight: '700' },
    pager: { flexDirection: 'row', alignItems: 'center' },
    range: { flex: 1, textAlign: 'center' },
}));
