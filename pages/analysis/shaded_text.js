import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { Fragment } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../components/app_text';
import { formatCount } from '../../components/format';
import { Pager, usePage } from '../../components/pager';
import { Row } from '../../components/row';
import { useAnalysedText } from '../../state/analysis_text';
import { CONTROL_RADIUS, themedStyles } from '../../theme';

// Thousands of styled runs at once would stall the screen.
const LETTERS_PER_PAGE = 500;
const SPOKEN_STRETCHES = 20;

// iOS draws a Text as one bitmap, and a very tall one comes out blank.
const MOST_CHARACTERS = 2000;
const MOST_LINE_BREAKS = 60;

const squeezeGaps = (text) => text.replace(/\s+/g, ' ').replace(/([^A-Za-z]{2})[^A-Za-z]{2,}/gu, '$1…');

/** A page's runs, with the gaps between letters cut short if they would make the page too tall. */
function withinOneBitmap(runs) {
    const whole = runs.map(({ before, text, after }) => before + text + after).join('');
    if (whole.length <= MOST_CHARACTERS && whole.split('\n').length <= MOST_LINE_BREAKS) return runs;
    return runs.map((run) => ({ ...run, ...mapValues(pick(run, 'before', 'text', 'after'), squeezeGaps) }));
}

/** The text with its weak stretches marked by underline and weight as well as colour, a page at a time. */
export function ShadedText({ letterCount, stretches }) {
    const styles = useStyles();
    const pageCount = Math.ceil(letterCount / LETTERS_PER_PAGE);
    const [page, turnTo] = usePage(useAnalysedText(), pageCount);
    const from = page * LETTERS_PER_PAGE;
    const to = Math.min(from + LETTERS_PER_PAGE, letterCount);
    const runs = withinOneBitmap(stretches(from, to));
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
            {pageCount > 1 && (
                <Pager
                    index={page}
                    count={pageCount}
                    onChange={turnTo}
                    names={['Earlier letters', 'Later letters']}
                >
                    Letters {formatCount(from + 1)}–{formatCount(to)} of {formatCount(letterCount)}
                </Pager>
            )}
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    text: { backgroundColor: palette.page, borderRadius: CONTROL_RADIUS, padding: 12, overflow: 'hidden' },
    weak: { backgroundColor: palette.cautionWash, textDecorationLine: 'underline' },
    veryWeak: { backgroundColor: palette.dangerWash, textDecorationLine: 'underline', fontWeight: '700' },
}));
