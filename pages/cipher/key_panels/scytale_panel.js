import { DIAMETER } from '../../../core/ciphers/scytale';
import { MovesChoice } from './moves_choice';
import { Stepper } from './stepper';

export function ScytalePanel({ bindTyped, bindPicked }) {
    return (
        <>
            <Stepper
                limits={DIAMETER}
                meaning="Letters per turn, or the length of a row"
                {...bindTyped('diameter')}
                onStep={bindPicked('diameter').onChange}
            />
            <MovesChoice {...bindPicked('moves')} />
        </>
    );
}
