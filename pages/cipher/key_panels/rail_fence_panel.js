import { offsetLimits, RAILS, withOffsetInRange } from '../../../core/ciphers/rail_fence';
import { readInteger } from '../../../core/typed_values';
import { changeKey } from '../../../state/draft';
import { MovesChoice } from './moves_choice';
import { Stepper } from './stepper';

export function RailFencePanel({ typedKey, bindTyped, bindPicked }) {
    const offset = offsetLimits(readInteger(typedKey.rails, RAILS).value ?? RAILS.max);
    return (
        <>
            <Stepper
                limits={RAILS}
                meaning="Rows of the zigzag"
                {...bindTyped('rails')}
                onStep={(rails) => changeKey(withOffsetInRange({ ...typedKey, rails }))}
            />
            <Stepper
                limits={offset}
                meaning="Steps before the first letter"
                {...bindTyped('offset')}
                onStep={bindPicked('offset').onChange}
            />
            <MovesChoice {...bindPicked('moves')} />
        </>
    );
}
