import { offsetLimits, RAILS } from '../../../core/ciphers/rail_fence';
import { readInteger } from '../../../core/typed_values';
import { Stepper } from './stepper';

export function RailFencePanel({ typedKey, bind }) {
    const offset = offsetLimits(readInteger(typedKey.rails, RAILS).value ?? RAILS.max);
    return (
        <>
            <Stepper limits={RAILS} hint="Rows of the zigzag, 2 to 50." {...bind('rails')} />
            <Stepper
                limits={offset}
                hint={`Steps into the zigzag before the first letter, 0 to ${offset.max}.`}
                {...bind('offset')}
            />
        </>
    );
}
