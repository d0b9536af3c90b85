import { DIAMETER } from '../../../core/ciphers/scytale';
import { Stepper } from './stepper';

export function ScytalePanel({ bind }) {
    return (
        <Stepper
            limits={DIAMETER}
            hint="Letters per turn, 2 to 50: the length of each row. Some tools count the rows instead."
            {...bind('diameter')}
        />
    );
}
