import { useState } from 'react';

import { Card } from '../../components/card';
import { Choice } from '../../components/choice';
import { Figure } from '../../components/figure';
import { NO_VALUE } from '../../components/format';
import { Message } from '../../components/message';
import { useSpoken } from '../../components/spoken';
import { calculate, OPERATIONS } from '../../core/modular';
import { FieldRow } from './field_row';

const OPERATION_OPTIONS = [
    { value: 'add', label: 'a + b', spoken: 'a plus b' },
    { value: 'subtract', label: 'a − b', spoken: 'a minus b' },
    { value: 'multiply', label: 'a × b', spoken: 'a times b' },
    { value: 'power', label: 'a ^ b', spoken: 'a to the power b' },
    { value: 'inverse', label: 'Inverse of\u00a0a', spoken: 'Inverse of a' },
    { value: 'gcd', label: 'gcd(a, m)' },
];

export function ModCalculator() {
    // A field that has never been typed in is undefined: empty, but not yet an error.
    const [sum, setSum] = useState({ operation: 'add', m: '26' });
    const { result, error, fieldErrors } = calculate(sum);
    const spoken = useSpoken(result && `Result: ${result}`);
    const { usesB } = OPERATIONS[sum.operation];
    const change = (name) => (value) => setSum((before) => ({ ...before, [name]: value }));
    const field = (name, label) => ({
        label,
        keypad: 'signed',
        value: sum[name] ?? '',
        onChange: change(name),
        error: sum[name] !== undefined && fieldErrors?.[name],
    });

    return (
        <Card title="Mod Calculator">
            <Choice
                label="Operation"
                options={OPERATION_OPTIONS}
                perRow={3}
                value={sum.operation}
                onChange={change('operation')}
            />
            <FieldRow
                fields={[field('a', 'a'), ...(usesB ? [field('b', 'b')] : []), field('m', 'Modulus m')]}
            />
            {error ? (
                <Message text={error} />
            ) : (
                <Figure label="Result" value={result ?? NO_VALUE} tone="accent" {...spoken} />
            )}
        </Card>
    );
}
