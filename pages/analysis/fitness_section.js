import { useEffect } from 'react';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { Deferred } from '../../components/deferred';
import { Figure } from '../../components/figure';
import { formatCount, formatDecimal, NO_VALUE } from '../../components/format';
import { Message } from '../../components/message';
import { Spinner } from '../../components/spinner';
import { explainFitness, RELIABLE_LETTERS } from '../../core/fitness/explain';
import { FLOOR } from '../../core/fitness/scorer';
import { requestScorer, useScorer } from '../../state/scorer';
import { DataTable } from './data_table';
import { FitnessFigures } from './fitness_figures';
import { FitnessScale } from './fitness_scale';
import { ShadedText } from './shaded_text';

function QuadgramTable({ title, rows }) {
    if (rows.length === 0) return null;
    return (
        <>
            <AppText kind="label">{title}</AppText>
            <DataTable
                label={title}
                headers={['Quadgram', 'Count', 'Score']}
                rows={rows.map(({ quadgram, count, score }) => [
                    quadgram,
                    formatCount(count),
                    formatDecimal(score, 2),
                ])}
            />
        </>
    );
}

function Explanation({ text, scorer, words }) {
    const fitness = explainFitness(text, scorer, words);
    const { count, perQuadgram, letterCount, weakest, unseen, unseenCount } = fitness;
    if (count === 0) return <Figure label="Needs at least 4 letters" value={NO_VALUE} />;
    return (
        <>
            <FitnessFigures {...fitness} />
            {letterCount < RELIABLE_LETTERS && (
                <Message tone="caution" text="This text is very short, so one odd word can turn the label." />
            )}
            <FitnessScale score={perQuadgram} />
            <AppText kind="hint">
                A quadgram is a run of four letters. Each scores the log10 of how often English uses it, so
                nearer to zero is more like English. One never seen scores {formatDecimal(FLOOR, 0)}.
            </AppText>
            <ShadedText {...fitness} />
            <QuadgramTable title="Weakest quadgrams" rows={weakest} />
            <QuadgramTable title="Never seen in English" rows={unseen} />
            {unseenCount > unseen.length && (
                <AppText kind="label">+{formatCount(unseenCount - unseen.length)} more</AppText>
            )}
            {unseenCount === 0 && (
                <AppText kind="hint">Every quadgram here has been seen in English.</AppText>
            )}
        </>
    );
}

export function FitnessSection({ text }) {
    const { scorer, words, error } = useScorer();
    useEffect(requestScorer, []);
    if (error) {
        return (
            <>
                <Message text={error} />
                <ActionButton label="Try again" onPress={requestScorer} />
            </>
        );
    }
    if (!scorer) return <Spinner label="Loading the English reference data" />;
    return (
        <Deferred>
            <Explanation text={text} scorer={scorer} words={words} />
        </Deferred>
    );
}
