import { Figure } from '../../components/figure';
import { formatCount, formatDecimal } from '../../components/format';
import { Row } from '../../components/row';

/** A score as the scorer gives it. */
export function FitnessFigures({ label, perQuadgram, total, count }) {
    return (
        <>
            <Figure label="Fitness" value={label} tone={label === 'English-like' ? 'accent' : 'caution'} />
            <Row>
                <Figure label="Per quadgram" value={formatDecimal(perQuadgram, 2)} />
                <Figure label="Total" value={formatDecimal(total, 1)} />
                <Figure label="Quadgrams" value={formatCount(count)} />
            </Row>
        </>
    );
}
