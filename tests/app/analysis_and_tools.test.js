import { fireEvent, screen } from '@testing-library/react-native';

import {
    control,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    press,
    type,
    wait,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(() => launch());

async function analyse(text, section) {
    await press('tab', 'Analysis');
    await type('Text to analyse', text);
    await press('radio', section);
}

test('check 8: the index of coincidence of AABB', async () => {
    await analyse('AABB', 'Coincidence');
    expect(field('Overall: 0.333')).toBeOnTheScreen();
});

test('check 9: repeats with their positions and distances', async () => {
    await analyse('ABCXXABCYYYYABC', 'Repeats');
    expectText('ABC');
    expectText('Positions: 1, 6, 13');
    expectText('Distances (factors): 5 (5); 7 (7)');
});

test('empty text asks for some, and one letter gives dashes', async () => {
    await analyse('', 'Letters');
    expectText('Enter text to analyse');
    for (const section of ['Letters', 'N-grams', 'Words', 'Repeats', 'Coincidence', 'Fitness']) {
        await analyse('a 1', section);
        expectText('–');
    }
});

test('a screen reader gets the letter chart, and n-grams follow their size, which outlasts another section', async () => {
    await analyse('aab aab', 'Letters');
    expect(field(/A 66.7%, B 33.3%, C 0.0%/)).toBeOnTheScreen();
    await press('radio', 'N-grams');
    await press('radio', '5');
    expectText('AABAA');
    await press('radio', 'Words');
    await press('radio', 'N-grams');
    expectText('AABAA');
});

test('check 10: modular inverses', async () => {
    await press('tab', 'Tools');
    await press('radio', 'Inverse of a');
    await type('a', '3');
    expect(field('Result: 9')).toBeOnTheScreen();
    await type('a', '4');
    expectText('No inverse: gcd(a,m)=2');
    await type('Modulus m', '0');
    expectText('Modulus must be at least 1');
});

test.each([
    ['Letters', 'Keyword'],
    ['Alphabet permutation', 'Cipher alphabet'],
])('Use as key sends %s to its panel', async (kind, keyField) => {
    await press('tab', 'Tools');
    await press('radio', kind);
    await press('button', 'Generate');
    const generated = screen.getAllByTestId('generated').map((result) => result.props.children);
    expect(generated).toHaveLength(3);
    fireEvent.press(control('button', `Use as key: ${generated[1]}`));
    await wait();
    expect(field(keyField)).toHaveDisplayValue(generated[1]);
});

test('min above max is named at the field', async () => {
    await press('tab', 'Tools');
    await press('radio', 'Number range');
    await type('Min', '99');
    expectText('Min must not be above max');
    expect(control('button', 'Generate')).toBeDisabled();
});

test('Repeats opens what it leaves out, and writes each factor’s count', async () => {
    await analyse('A'.repeat(60), 'Repeats');
    const sequences = () => screen.getAllByText(/^Positions: /).length;
    while (screen.queryByRole('button', { name: /more sequences$/ }))
        await press('button', /more sequences$/);
    expect(sequences()).toBe(57);
    await press('button', '+50 more positions of AAA');
    expectText(/^Positions: 1, 2, .* 57, 58$/);

    await analyse('ABCDXY'.repeat(30), 'Repeats');
    expect(sequences()).toBeLessThan(29);
    expect(screen.getAllByText('435')).toHaveLength(3);
});

test('generated values go when the type changes', async () => {
    await press('tab', 'Tools');
    await press('button', 'Generate');
    await press('radio', 'Letters');
    expect(screen.getAllByTestId('generated')).toHaveLength(3);
    await press('radio', 'Number range');
    expect(screen.queryByTestId('generated')).toBeNull();
});
