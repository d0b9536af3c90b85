import * as fc from 'fast-check';

import { changeBetween } from '../../core/text/change';
import { followEdit } from '../../core/text/clear_edits';
import { partsOf } from '../../core/text/clear_parts';

const textOf = (units, maxLength) => fc.string({ unit: fc.constantFrom(...units), maxLength, size: 'max' });

test('the change between two texts is exactly the stretch that was replaced, however long they are', () => {
    const same = textOf('ab', 700);
    fc.assert(
        fc.property(same, textOf('x', 3), textOf('y', 3), same, (head, removed, added, tail) => {
            fc.pre(removed !== '' || added !== '');
            expect(changeBetween(head + removed + tail, head + added + tail)).toEqual({
                start: head.length,
                removed,
                added,
            });
        }),
    );
});

test('an edit inside a clear part never changes what is hidden', () => {
    const part = textOf('ab \n', 8).map((inside) => `[${inside}]`);
    const hidden = textOf('xy ', 8).map((rest) => `x${rest}`);
    fc.assert(
        fc.property(part, hidden, part, part, fc.boolean(), (before, middle, after, edited, isFirst) => {
            const text = isFirst ? edited + middle + after : before + middle + edited;
            const { clear } = followEdit(
                { before, after, skipsAccents: false },
                before + middle + after,
                text,
            );
            expect(partsOf(text, clear).hidden).toBe(middle);
        }),
    );
});
