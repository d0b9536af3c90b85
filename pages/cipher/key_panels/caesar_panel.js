import { SHIFT } from '../../../core/ciphers/caesar';
import { Stepper } from './stepper';

export function CaesarPanel({ bindTyped, bindPicked }) {
    return <Stepper wraps limits={SHIFT} {...bindTyped('shift')} onStep={bindPicked('shift').onChange} />;
}
