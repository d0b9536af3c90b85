import { AppText } from '../../components/app_text';
import { Figure } from '../../components/figure';
import { formatCount, formatDecimal, formatPercent } from '../../components/format';
import { Row } from '../../components/row';
import { letterFrequencies } from '../../core/analysis/frequencies';
import { BarChart } from './bar_chart';
import { DataTable } from './data_table';

export function LettersSection({ text }) {
    const { total, rows, chiSquared } = letterFrequencies(text);
    return (
        <>
            <Row>
                <Figure label="Letters" value={formatCount(total)} />
                <Figure label="Chi-squared" value={formatDecimal(chiSquared, 1)} />
            </Row>
            <BarChart
                bars={rows.map(({ letter, percent, englishPercent }) => ({
                    label: letter,
                    value: percent,
                    reference: englishPercent,
                }))}
                formatValue={formatPercent}
                description={`Share of each letter: ${rows.map(({ letter, percent }) => `${letter} ${formatPercent(percent)}`).join(', ')}`}
            />
            <AppText kind="hint">
                Filled bars are this text and hollow bars are English. The lower chi-squared is, the closer
                the two are.
            </AppText>
            <DataTable
                label="Letter counts"
                headers={['Letter', 'Count', 'Share', 'English']}
                rows={rows.map(({ letter, count, percent, englishPercent }) => [
                    letter,
                    formatCount(count),
                    formatPercent(percent),
                    formatPercent(englishPercent),
                ])}
            />
        </>
    );
}
