import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as fc from 'fast-check';

import { wrapLines } from '../../core/text/lines';
import {
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    type,
    wait,
} from '../support/app_driver';
import { ENGLISH } from '../support/samples';
import '../support/seeded_properties';

freshInstallForEachTest();

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const countLines = (text) => wrapLines(text, 30).length;

// Jest's phone doubles all text, so this box holds three and a half lines of 32 characters.
const LINE = 48;
const BOX = { width: 668, height: 3.5 * LINE };

/** Tells the output its size, and how many lines its text fills, as a phone would. */
async function layOut(lines) {
    fireEvent(field('Output'), 'layout', { nativeEvent: { layout: BOX } });
    fireEvent(field('Output'), 'contentSizeChange', BOX.width, LINE * lines);
    await wait();
}

test('the output says so when only some of its lines are in view', async () => {
    await launch();
    await type('Input', 'a\nb\nc\nd');
    await layOut(4);
    expectText('3 of 4 lines');
    await type('Input', 'a\nb\nc');
    await layOut(3);
    expect(screen.queryByText(/ lines$/)).toBeNull();
});

test('a long press selects a short output, and copies a long one whole', async () => {
    await launch();
    await type('Input', 'abc');
    expect(screen.getByText('def')).toHaveProp('selectable', true);
    await type('Input', 'abc\n'.repeat(30));
    const [piece] = screen.getAllByText(/^def/);
    expect(piece).toHaveProp('selectable', false);
    fireEvent(piece, 'longPress');
    await wait();
    expect(setStringAsync).toHaveBeenLastCalledWith('def\n'.repeat(30));
});

test('wrapped lines fit their width, and join to the text', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '😀'), size: 'medium' });
    fc.assert(
        fc.property(text, fc.integer({ min: 1, max: 12 }), (whole, columns) => {
            const lines = wrapLines(whole, columns);
            expect(lines.join('')).toBe(whole);
            expect(lines.filter((line) => line === '' || [...line.trimEnd()].length > columns)).toEqual([]);
        }),
    );
    expect(wrapLines('one two three\n\nfour', 7)).toEqual(['one two ', 'three\n', '\n', 'four']);
});

describe.each([
    ['words', 'word '.repeat(3990)],
    ['one word', 'w'.repeat(19950)],
    ['line breaks', '\n'.repeat(19950)],
])('a text of 20,000 characters in %s', (_, middle) => {
    const text = `start ${middle} end`;
    beforeEach(() => launch());

    test('is drawn only near the view, and copied whole', async () => {
        await type('Shift', '0');
        await type('Input', text);
        await layOut(wrapLines(text, 32).length);
        expect(output()).toMatch(/^start/);
        expect(countLines(output())).toBeLessThan(100);
        const contentSize = { width: BOX.width, height: LINE * wrapLines(text, 32).length };
        const contentOffset = { x: 0, y: contentSize.height - BOX.height };
        fireEvent.scroll(field('Output'), {
            nativeEvent: { contentOffset, contentSize, layoutMeasurement: BOX },
        });
        await wait();
        expect(output()).toMatch(/end$/);
        expect(countLines(output())).toBeLessThan(100);
        await press('button', 'Copy');
        expect(setStringAsync).toHaveBeenLastCalledWith(text);
    });

    test('is shaded a short page at a time', async () => {
        await press('tab', 'Analysis');
        await type('Text to analyse', text);
        await press('radio', 'Fitness');
        expect(countLines(textOf(screen.getByTestId('shaded-text')))).toBeLessThan(100);
    });
});

test('Fitness keeps its page for a correction, and returns to the first for a new text', async () => {
    await launch();
    await press('tab', 'Analysis');
    await type('Text to analyse', ENGLISH.repeat(3));
    await press('radio', 'Fitness');
    await press('button', 'Later letters');
    await type('Text to analyse', `${ENGLISH.repeat(3)} More.`);
    expectText(/^Letters 501–1,000 of/);
    await type('Text to analyse', 'Quite another text. '.repeat(100));
    expectText(/^Letters 1–500 of/);
});
