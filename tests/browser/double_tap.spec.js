import { expect, test } from './app';

const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

async function placeOf(locator) {
    await locator.click({ trial: true });
    return middleOf(await locator.boundingBox());
}

for (const [pointer, pause] of [
    ['touch', 60],
    ['touch', 200],
    ['mouse', 130],
]) {
    test.describe(`by ${pointer}, ${pause} ms apart`, () => {
        test.use({ hasTouch: pointer === 'touch' });
        test.beforeEach(({ context }) => context.clock.install());

        /** The page's clock stands still but for the pause, so a busy machine cannot stretch it. */
        async function tapAt(page, ...places) {
            await expect(page.getByTestId('tap-shield')).toHaveCount(0);
            await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
            for (const place of places) {
                await (pointer === 'touch' ? page.touchscreen.tap(...place) : page.mouse.click(...place));
                await page.clock.runFor(pause);
            }
            await page.clock.resume();
            await expect(page.getByTestId('tap-shield')).toHaveCount(0);
        }

        async function doubleTap(locator) {
            const [x, y] = await placeOf(locator);
            await tapAt(locator.page(), [x, y], [x + 5, y - 4]);
        }

        test('Swap swaps once', async ({ app }) => {
            await app.type('Input', 'abc');
            await doubleTap(app.control('button', 'Swap'));
            await expect(app.control('textbox', 'Input')).toHaveValue('def');
        });

        test('a picker opens and stays, and its option reaches nothing beneath', async ({ app, page }) => {
            await app.chooseCipher('Enigma');
            const ring = page.getByRole('button', { name: /ring.*: [A-Z]/i }).first();
            const settings = () => page.getByRole('button', { name: /: / }).allTextContents();
            await ring.waitFor();
            const before = await settings();
            for (const letter of ['B', 'N', 'Z', 'A']) {
                await doubleTap(ring);
                await doubleTap(
                    page.getByRole('dialog').getByRole('radio', { name: new RegExp(`^${letter}`) }),
                );
                await expect(page.getByRole('dialog')).toHaveCount(0);
                await expect(ring).toContainText(letter);
            }
            expect(await settings()).toEqual(before);
        });

        test('a scrim closes its dialog, and the field beneath stays out of it', async ({ app, page }) => {
            await app.type('Input', 'abc');
            const field = await placeOf(app.control('textbox', 'Input'));
            await doubleTap(app.control('button', 'Save'));
            await expect(app.control('textbox', 'Title')).toBeFocused();
            await tapAt(page, field, field);
            await expect(page.getByRole('dialog')).toHaveCount(0);
            await expect(app.control('textbox', 'Input')).not.toBeFocused();
        });

        test('Save, a saved row, Delete and Delete all each do one thing', async ({ app, page }) => {
            for (const title of ['1', '2', '3', '4', '5', '6', '7']) {
                await app.press('tab', 'Cipher');
                await app.type('Input', `text ${title}`);
                await app.press('button', 'Save');
                await app.type('Title', title);
                const save = page.getByRole('dialog').getByRole('button', { name: 'Save' });
                await (title === '7' ? doubleTap(save) : save.click());
                await expect(app.control('tab', 'Saved')).toHaveAttribute('aria-selected', 'true');
            }
            const rows = page.getByRole('button', { name: /^Open / });
            await doubleTap(app.control('button', 'More actions for 7'));
            await doubleTap(app.control('menuitem', 'Delete'));
            await doubleTap(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
            await expect(rows).toHaveCount(6);
            await doubleTap(rows.first());
            await expect(app.output).toHaveText('whaw 6');
            await expect(app.control('textbox', 'Input')).not.toBeFocused();

            await app.press('button', 'Settings');
            await doubleTap(app.control('button', 'Delete all saved items'));
            await doubleTap(app.control('button', 'Delete all'));
            await app.press('button', 'Back');
            await expect(app.output).toHaveText('whaw 6');
        });

        test('every quick tap counts on a stepper, on Undo and in the picture', async ({ app, page }) => {
            async function tapThrice(name) {
                const place = await placeOf(app.control('button', name));
                await tapAt(page, place, place, place);
            }
            await app.type('Input', 'abcdefg');
            await tapThrice('Increase shift');
            await expect(app.output).toHaveText('ghijklm');
            await tapThrice('Undo');
            await expect(app.output).toHaveText('defghij');
            await tapThrice('Next letter');
            await expect(page.getByText(/4 of 7/)).toBeVisible();
        });

        test('quick taps on different controls all count', async ({ app, page }) => {
            await app.press('button', 'Settings');
            const choices = ['Dark', 'Remove', 'Upper'].map((name) => app.control('radio', name));
            const places = [];
            for (const choice of choices) places.push(await placeOf(choice));
            await tapAt(page, ...places);
            for (const choice of choices) await expect(choice).toBeChecked();
        });
    });
}
