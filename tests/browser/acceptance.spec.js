import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, shareRight } from '../support/samples';
import { expect, test } from './app';

test('check 1: Caesar, and Copy', async ({ app, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.control('textbox', 'Input').pressSequentially('Hello, World');
    await expect(app.output).toHaveText('Khoor, Zruog');
    await app.press('button', 'Copy');
    await app.sees('Copied');
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('Khoor, Zruog');
});

test('check 2: Vigenère round trip', async ({ app }) => {
    await app.chooseCipher('Vigenère');
    await app.type('Keyword', 'LEMON');
    await app.type('Input', 'ATTACKATDAWN');
    await expect(app.output).toHaveText('LXFOPVEFRNHR');
    await app.press('button', 'Swap');
    await expect(app.output).toHaveText('ATTACKATDAWN');
});

for (const [check, cipher, input, output] of [
    [3, 'Enigma', 'AAAAA', 'BDZGO'],
    [4, 'Rail Fence', 'WEAREDISCOVERED', 'WECRERDSOEEAIVD'],
]) {
    test(`check ${check}: ${cipher}`, async ({ app }) => {
        await app.chooseCipher(cipher);
        await app.type('Input', input);
        await expect(app.output).toHaveText(output);
    });
}

test('check 5: Substitution key check', async ({ app }) => {
    await app.chooseCipher('Substitution');
    await app.type('Input', 'abc');
    await expect(app.output).toHaveText('qwe');
    await app.type('Cipher alphabet', 'ABCDEFGHIJKLMNOPQRSTUVWXYA');
    await expect(app.page.getByRole('alert')).toContainText('Key needs each letter once');
    await expect(app.output).toHaveText('');
});

test('check 6: keyless Caesar', async ({ app }) => {
    const plain = firstLetters(ENGLISH, 200);
    await app.press('radio', 'Decrypt');
    await app.type('Input', encrypt('caesar', { shift: 11 }, plain));
    await app.press('button', 'Solve without key');
    await expect(app.control('textbox', 'Shift')).toHaveValue('11');
    await expect(app.output).toHaveText(plain);
});

test('check 7: keyless Substitution', async ({ app }) => {
    const plain = firstLetters(ENGLISH, 400);
    await app.chooseCipher('Substitution');
    await app.press('radio', 'Decrypt');
    await app.type('Input', encrypt('substitution', ALPHABET_KEY, plain));
    await app.press('button', 'Solve without key');
    await app.sees('Reads as English');
    await expect
        .poll(async () => shareRight(await app.output.textContent(), plain))
        .toBeGreaterThanOrEqual(0.9);
});

test('checks 8 and 9: coincidence and repeats', async ({ app }) => {
    await app.press('tab', 'Analysis');
    await app.type('Text to analyse', 'AABB');
    await app.press('radio', 'Coincidence');
    await expect(app.control('group', 'Overall: 0.333')).toBeVisible();
    await app.type('Text to analyse', 'ABCXXABCYYYYABC');
    await app.press('radio', 'Repeats');
    await app.sees('Positions: 1, 6, 13');
    await app.sees('Distances (factors): 5 (5); 7 (7)');
});

test('check 10: mod calculator', async ({ app }) => {
    await app.press('tab', 'Tools');
    await app.press('radio', 'Inverse of a');
    await app.type('a', '3');
    await expect(app.control('group', 'Result: 9')).toBeVisible();
    await app.type('a', '4');
    await app.sees('No inverse: gcd(a,m)=2');
});

test('check 11: a saved item outlives a reload, and is deleted by swipe', async ({ app, page }) => {
    await app.type('Input', 'Hello');
    await app.saveAs('Test');
    await page.reload();
    await app.press('tab', 'Saved');
    const { x, y, width } = await page.getByRole('button', { name: /^Open Test/ }).boundingBox();
    await page.mouse.move(x + width - 20, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 30, { steps: 12 });
    await page.mouse.up();
    await app.press('button', 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await app.sees('No saved messages yet');
});

test('check 12: dark mode on every tab', async ({ app, page }) => {
    await app.press('button', 'Settings');
    await app.press('radio', 'Dark');
    await app.press('button', 'Back');
    for (const tab of ['Analysis', 'Tools', 'Saved', 'Cipher']) {
        await app.press('tab', tab);
        await expect(app.control('tab', tab)).toHaveCSS('background-color', 'rgb(30, 30, 30)');
    }
    await app.press('tab', 'Analysis');
    await app.type('Text to analyse', ENGLISH);
    await expect(page.locator('rect').first()).toHaveAttribute('fill', '#64B5F6');
});
