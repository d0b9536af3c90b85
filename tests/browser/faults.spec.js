import { seededRandom } from '../support/samples';
import { drive, expect, test } from './app';

test('a reload in the middle of typing loses nothing', async ({ app, page }) => {
    await app.chooseCipher('Vigenère');
    await app.control('textbox', 'Input').pressSequentially('the very last key');
    await page.reload();
    await expect(app.control('textbox', 'Input')).toHaveValue('the very last key');
    await expect(app.control('button', 'Cipher: Vigenère')).toBeVisible();
    await expect(page.getByText(/Nothing is being saved/)).toHaveCount(0);
});

test('the draft is in the database for the next tab', async ({ app, page, context }) => {
    await app.type('Input', 'Grüße 😀');
    // A save queues behind the draft's own write.
    await app.saveAs('Marker');
    await page.close();
    const next = drive(await context.newPage());
    await next.open();
    await expect(next.control('textbox', 'Input')).toHaveValue('Grüße 😀');
});

test('a second tab enciphers, says that it saves nothing, and harms nothing', async ({
    app,
    page,
    context,
}) => {
    await app.type('Input', 'first');
    await app.saveAs('Kept');
    const second = drive(await context.newPage());
    await second.open();
    await expect(second.page.getByRole('alert')).toContainText('Nothing is being saved');
    await second.type('Input', 'abc');
    await expect(second.output).toHaveText('def');
    await second.page.close();
    await page.reload();
    await expect(app.control('textbox', 'Input')).toHaveValue('first');
    await app.press('tab', 'Saved');
    await app.sees('Kept');
});

test('a 200,000-character paste is refused whole', async ({ app, page }) => {
    await app.type('Input', 'keep me');
    await page.keyboard.insertText('word '.repeat(40000));
    await expect(page.getByRole('alert')).toContainText('at most 20,000 characters');
    await expect(app.control('textbox', 'Input')).toHaveValue('keep me');
});

test('reference data that fails to load is named, and can be tried again', async ({ app, page }) => {
    await page.route('**/*.js', (route) => route.abort());
    await app.press('radio', 'Decrypt');
    await app.type('Input', 'Uryyb gurer');
    await app.press('button', 'Solve without key');
    await expect(page.getByRole('alert')).toContainText('reference data could not be loaded');
    await expect(app.output).toHaveText('Rovvy drobo');
    await page.unroute('**/*.js');
    await app.press('button', 'Solve without key');
    await expect(app.output).toHaveText('Hello there');
});

test('nothing is drawn before what was stored is there', async ({ app, page }) => {
    await app.type('Input', 'stored');
    await app.saveAs('Marker');
    await page.addInitScript(() => {
        new MutationObserver(() => (window.firstText ??= document.querySelector('textarea')?.value)).observe(
            document,
            { subtree: true, childList: true },
        );
    });
    await app.open();
    expect(await page.evaluate(() => window.firstText)).toBe('stored');
});

test('start-up loads no reference data', async ({ app, page }) => {
    await app.type('Input', 'abc');
    await expect(app.output).toHaveText('def');
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    const scripts = await Promise.all(
        urls.filter((url) => url.endsWith('.js')).map(async (url) => (await page.request.get(url)).text()),
    );
    expect(scripts.length).toBeGreaterThan(0);
    expect(scripts.some((code) => /\bTION"?:-|THE OF /.test(code))).toBe(false);
});

test('Cancel works in the middle of a solve', async ({ app, page }) => {
    await app.chooseCipher('Substitution');
    await app.press('radio', 'Decrypt');
    await app.type('Input', seededRandom(1).letters(300));
    // From inside the page, at the first sign of progress, so that the solver cannot finish before the click.
    await page.evaluate(() => {
        new MutationObserver(() => {
            if (/Trying Substitution/.test(document.body.textContent))
                document.querySelector('[aria-label=Cancel]').click();
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    await app.press('button', 'Solve without key');
    await app.sees('Cancelled. The key is unchanged.');
    await expect(app.control('textbox', 'Cipher alphabet')).toHaveValue('QWERTYUIOPASDFGHJKLZXCVBNM');
});

test('the app starts in a browser that blocks session storage', async ({ app, page }) => {
    await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
            throw new DOMException('Access is denied', 'SecurityError');
        };
    });
    await app.open();
    await app.type('Input', 'abc');
    await expect(app.output).toHaveText('def');
});

test('on a short window the enlarged output leaves the field in use in sight', async ({ app, page }) => {
    await app.type('Input', 'word '.repeat(200));
    await app.press('button', 'Expand output');
    await app.press('textbox', 'Input');
    await page.setViewportSize({ width: 360, height: 400 });
    await expect(app.control('textbox', 'Input')).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByText(/^\d of \d\d lines$/)).toBeInViewport();
});

test('a half-typed key leaves the output its height, so that the page does not jump', async ({ app }) => {
    await app.type('Input', 'Hello');
    await expect(app.output).toHaveText('Khoor');
    const before = await app.control('button', 'Swap').boundingBox();
    await app.type('Shift', '');
    await expect(app.output).toHaveText('');
    expect(await app.control('button', 'Swap').boundingBox()).toEqual(before);
});

test('a new text shows from its start, wherever the old one was scrolled to', async ({ app }) => {
    const region = app.control('region', 'Output');
    await app.type('Input', 'word '.repeat(2000));
    await expect(app.output).toContainText('zrug');
    await region.evaluate((box) => (box.scrollTop = 3000));
    await app.type('Input', 'text '.repeat(2000));
    await expect(app.output).toContainText('whaw');
    await expect.poll(() => region.evaluate((box) => box.scrollTop)).toBe(0);
});
