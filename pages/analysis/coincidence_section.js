import { useMemo, useState } from 'react';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { Figure } from '../../components/figure';
import { formatDecimal } from '../../components/format';
import { Row } from '../../components/row';
import { coincidence, ENGLISH_IC, RANDOM_IC } from '../../core/analysis/coincidence';
import { BarRows } from './bar_rows';

const formatIndex = (index) => formatDecimal(index, 3);

function ColumnValues({ periods, best }) {
    return periods.map(({ period, columns }) => (
        <AppText key={period} kind="hint">
            <AppText kind="label" tone={period === best.period ? 'accent' : 'text'}>
                {`Period ${period}${period === best.period ? ' (best)' : ''}\n`}
            </AppText>
            {columns.map(formatIndex).join('  ')}
        </AppText>
    ));
}

export function CoincidenceSection({ text }) {
    const { overall, periods, best } = useMemo(() => coincidence(text), [text]);
    const [showsColumns, setShowsColumns] = useState(false);
    const bars = periods.map(({ period, mean }) => ({ label: String(period), value: mean }));
    return (
        <>
            <Row>
                <Figure label="Overall" value={formatIndex(overall)} />
                <Figure
                    label={best.isCertain ? 'Best period' : 'Best period (uncertain)'}
                    value={best.period}
                />
            </Row>
            <AppText kind="label">Mean index of each period’s columns</AppText>
            <BarRows
                bars={bars}
                formatValue={formatIndex}
                highlighted={String(best.period)}
                description={`Mean index by period: ${bars.map(({ label, value }) => `${label}, ${formatIndex(value)}`).join('; ')}`}
            />
            <AppText kind="hint">
                English is about {ENGLISH_IC} and random letters {RANDOM_IC}. Period 1 points to Caesar,
                Substitution or a transposition, and a longer one to a Vigenère key of that length. Multiples
                of the true period score high too, and short columns vary by chance, so the best is not always
                the longest bar.
            </AppText>
            <ActionButton
                label={showsColumns ? 'Hide column values' : 'Show column values'}
                onPress={() => setShowsColumns(!showsColumns)}
            />
            {showsColumns && <ColumnValues periods={periods} best={best} />}
        </>
    );
}
