import { expect, test } from './app';

test.use({ viewport: { width: 320, height: 568 } });

test('generated values scroll into view', async ({ app, page }) => {
    await app.press('tab', 'Tools');
    await app.press('radio', 'Enigma settings');
    await app.control('button', 'Generate').evaluate((button) => button.scrollIntoView({ block: 'end' }));
    await app.press('button', 'Generate');
    await expect(page.getByTestId('generated').first()).toBeInViewport({ ratio: 1 });
});

test('the longest operands are whole in their fields', async ({ app }) => {
    await app.press('tab', 'Tools');
    const operands = { a: '-1000000000000', b: '999999999999', 'Modulus m': '1000000000000' };
    for (const [label, number] of Object.entries(operands)) await app.type(label, number);
    for (const label of Object.keys(operands)) {
        const hidden = await app
            .control('textbox', label)
            .evaluate((box) => box.scrollWidth - box.clientWidth);
        expect(hidden).toBe(0);
    }
});

test('a long word leaves the Words columns on screen', async ({ app, page }) => {
    await app.press('tab', 'Analysis');
    await app.type('Text to analyse', `${'long'.repeat(100)} word`);
    await app.press('radio', 'Words');
    await expect(page.getByRole('cell')).toHaveCount(6);
    const edges = await page
        .getByRole('cell')
        .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().right));
    expect(Math.max(...edges)).toBeLessThan(320);
    expect(edges.slice(0, 3)).toEqual(edges.slice(3));
});
