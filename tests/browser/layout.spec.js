import { ENGLISH } from '../support/samples';
import { expect, test } from './app';

test.use({ viewport: { width: 360, height: 640 } });

for (const [cipher, label] of [
    ['Caesar', 'Input'],
    ['Enigma', 'Plugboard pairs'],
]) {
    test(`${label} and the output stay in sight when a keyboard takes half the screen`, async ({
        app,
        page,
    }) => {
        await app.type('Input', 'Hello');
        await app.chooseCipher(cipher);
        await app.press('textbox', label);
        await page.setViewportSize({ width: 360, height: 340 });
        await expect(app.control('textbox', label)).toBeInViewport({ ratio: 0.98 });
        await expect(app.output).toBeInViewport({ ratio: 0.98 });
    });
}

test('the output follows typing at the end of a long text', async ({ app }) => {
    const region = app.control('region', 'Output');
    await app.type('Input', ENGLISH);
    await expect(app.output).toContainText('Wkhuh');
    expect(await region.evaluate((box) => box.scrollTop)).toBe(0);
    await app.page.keyboard.type(' more');
    await expect
        .poll(() => region.evaluate((box) => box.scrollHeight - box.scrollTop - box.clientHeight))
        .toBeLessThan(2);
});

test('a tab keeps its scroll position', async ({ app }) => {
    await app.press('tab', 'Tools');
    await app.control('button', 'Generate').scrollIntoViewIfNeeded();
    await app.press('tab', 'Cipher');
    await app.press('tab', 'Tools');
    await expect(app.control('button', 'Generate')).toBeInViewport();
});

test('the theme follows the system while the app runs', async ({ app, page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(app.control('tab', 'Cipher')).toHaveCSS('background-color', 'rgb(30, 30, 30)');
});

test('a long press opens the menu of a saved item', async ({ app, page }) => {
    await app.type('Input', 'Hello');
    await app.saveAs('Old');
    await page.getByRole('button', { name: /^Open Old/ }).click({ delay: 900 });
    await app.press('menuitem', 'Rename');
    await app.type('Title', 'New');
    await page.keyboard.press('Enter');
    await app.sees('New');
});

test('choices work from the keyboard', async ({ app }) => {
    await app.control('radio', 'Enigma').press('Space');
    await expect(app.control('radio', 'Enigma')).toBeChecked();
});
