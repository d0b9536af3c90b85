import { DIAMETER } from '../../../core/ciphers/scytale';
import { MovesChoice } from './moves_choice';
import { Stepper } from './stepper';

export function ScytalePanel({ bindTyped, bindPicked }) {
    return (
        <>
            <Stepper
                limits={DIAMETER}
                meaning="Letters per turn (the length of a row, not the number of rows)"
                {...bindTyped('diameter')}
                onStep={bindPicked('diameter').onChange}
            />
            <MovesChoice {...bindPicked('moves')} />
        </>
    );
}
