import { create } from 'zustand';

import { AppText } from '../../components/app_text';
import { Choice } from '../../components/choice';
import { Figure } from '../../components/figure';
import { formatCount, formatPercent, NO_VALUE } from '../../components/format';
import { NGRAM_SIZES, ngramFrequencies, wordFrequencies } from '../../core/analysis/frequencies';
import { DataTable } from './data_table';

const SIZE_OPTIONS = NGRAM_SIZES.map((size) => ({ value: size, label: String(size) }));

// Outside the section, so that it outlasts a visit to another.
const useNgramSize = create(() => NGRAM_SIZES[0]);

function FrequencyTable({ name, table: { rows, total, distinct } }) {
    return (
        <>
            <AppText kind="hint">
                {formatCount(total)} in all, {formatCount(distinct)} different.
                {distinct > rows.length && ` These are the top ${rows.length}.`}
            </AppText>
            <DataTable
                label={`${name} counts`}
                headers={[name, 'Count', 'Share']}
                rows={rows.map(({ item, count, percent }) => [
                    item,
                    formatCount(count),
                    formatPercent(percent),
                ])}
            />
        </>
    );
}

export function NgramsSection({ text }) {
    const size = useNgramSize();
    const table = ngramFrequencies(text, size);
    return (
        <>
            <Choice
                joined
                showsLabel
                label="Letters in each"
                options={SIZE_OPTIONS}
                value={size}
                onChange={useNgramSize.setState}
            />
            {table.total > 0 ? (
                <FrequencyTable name="N-gram" table={table} />
            ) : (
                <Figure label={`Needs at least ${size} letters`} value={NO_VALUE} />
            )}
        </>
    );
}

export function WordsSection({ text }) {
    return <FrequencyTable name="Word" table={wordFrequencies(text)} />;
}
