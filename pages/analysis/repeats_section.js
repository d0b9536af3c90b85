import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { formatCount } from '../../components/format';
import { factorsOf, findRepeats } from '../../core/analysis/repeats';
import { SMALL_GAP, themedStyles } from '../../theme';
import { BarRows } from './bar_rows';

const SHOWN_LETTERS = 40;
const FIRST_NUMBERS = 8;
const FIRST_REPEATS = 10;
const MORE_NUMBERS = 100;
const MORE_REPEATS = 30;

const withFactors = (distance) => `${distance} (${factorsOf(distance).join(', ') || 'none'})`;

function MoreButton({ count, what, ...props }) {
    const styles = useStyles();
    if (count <= 0) return null;
    const label = `+${formatCount(count)} more`;
    return (
        <ActionButton
            compact
            kind="quiet"
            label={label}
            spoken={`${label} ${what}`}
            style={styles.more}
            {...props}
        />
    );
}

function Repeat({ sequence, positions, distances }) {
    const styles = useStyles();
    const [listed, setListed] = useState(FIRST_NUMBERS);
    const name =
        sequence.length > SHOWN_LETTERS
            ? `${sequence.slice(0, SHOWN_LETTERS)}… (${formatCount(sequence.length)} letters)`
            : sequence;
    return (
        <View style={styles.repeat}>
            <View accessible>
                <AppText kind="cipher">{name}</AppText>
                <AppText kind="hint">{`Positions: ${positions.slice(0, listed).join(', ')}`}</AppText>
                <AppText kind="hint">
                    {`Distances (factors): ${distances
                        .slice(0, listed - 1)
                        .map(withFactors)
                        .join('; ')}`}
                </AppText>
            </View>
            <MoreButton
                count={positions.length - listed}
                what={`positions of ${name}`}
                onPress={() => setListed(listed + MORE_NUMBERS)}
            />
        </View>
    );
}

function FactorChart({ repeats }) {
    const tally = repeats.factorTally();
    return (
        <BarRows
            bars={tally.map(({ factor, count }) => ({ label: String(factor), value: count }))}
            formatValue={formatCount}
            description={`Distances divided by each factor: ${tally.map(({ factor, count }) => `${factor} divides ${count}`).join(', ')}`}
        />
    );
}

function RepeatList({ repeats }) {
    const [listed, setListed] = useState(FIRST_REPEATS);
    return (
        <>
            {repeats.longest(listed).map((row) => (
                <Repeat key={row.sequence} {...row} />
            ))}
            <MoreButton
                count={repeats.total - listed}
                what="sequences"
                onPress={() => setListed(listed + MORE_REPEATS)}
            />
        </>
    );
}

export function RepeatsSection({ text }) {
    const repeats = findRepeats(text);
    if (repeats.total === 0) return <AppText>No sequence of three or more letters occurs twice.</AppText>;
    return (
        <>
            <FactorChart repeats={repeats} />
            <AppText kind="hint">
                How many distances each factor from 2 to 20 divides. A Vigenère key’s length stands out, along
                with its own factors.
            </AppText>
            {/* A new text starts from the short lists again. */}
            <RepeatList key={text} repeats={repeats} />
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    repeat: { borderTopWidth: 1, borderTopColor: palette.rule, paddingTop: SMALL_GAP },
    more: { alignSelf: 'flex-start', marginLeft: -SMALL_GAP },
}));
