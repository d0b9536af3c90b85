import { Figure } from './figure';
import { formatCount, formatDecimal } from './format';
import { Row } from './row';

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
