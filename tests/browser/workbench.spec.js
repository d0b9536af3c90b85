import { ANSWER, PUZZLES } from '../support/puzzles';
import { expect, test } from './app';

const ciphertextOf = (cipher) => PUZZLES.find(({ name }) => name === cipher).ciphertext;

test('an unknown cipher is found under a title line, and Undo takes it all back', async ({ app }) => {
    await app.press('radio', 'Decrypt');
    await app.type('Input', `Puzzle of the week\n\n${ciphertextOf('Vigenère')}`);
    await app.press('button', 'Find the cipher');
    await app.sees('Reads as English');
    await expect(app.output).toHaveText(`Puzzle of the week ${ANSWER}`);
    await app.press('button', 'Undo');
    await expect(app.control('textbox', 'Shift')).toHaveValue('3');
});

test("Analysis's text is solved in Cipher, and the verdict is scrolled into view", async ({ app, page }) => {
    await app.chooseCipher('Enigma');
    await app.control('button', 'Random key').scrollIntoViewIfNeeded();
    await app.press('tab', 'Analysis');
    await app.type('Text to analyse', ciphertextOf('Substitution'));
    await app.press('button', 'Find the cipher and solve');
    await expect(app.output).toHaveText(ANSWER);
    await expect(page.getByText('Reads as English')).toBeInViewport();
});

test('stepping the key after a solve does not move the stepper', async ({ app }) => {
    await app.press('radio', 'Decrypt');
    await app.type('Input', ciphertextOf('Caesar'));
    await app.press('button', 'Solve without key');
    await app.sees('Reads as English');
    const stepper = app.control('button', 'Increase shift');
    await stepper.scrollIntoViewIfNeeded();
    const place = await stepper.boundingBox();
    await stepper.click();
    await app.sees('This output was not judged');
    expect(await stepper.boundingBox()).toEqual(place);
});

test('word breaks are shown and copied', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.press('radio', 'Decrypt');
    await app.type('Input', 'DQBVX IILFL HQWOB');
    await app.press('switch', 'Words');
    await expect(app.output).toHaveText('ANY SUFFICIENTLY');
    await app.press('button', 'Copy');
    await app.sees('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('ANY SUFFICIENTLY');
    await app.press('switch', 'Words');
    await expect(app.output).toHaveText('ANYSU FFICI ENTLY');
});

test('a letter is mended by hand, and its uses are highlighted', async ({ app, page }) => {
    await app.chooseCipher('Substitution');
    await app.press('radio', 'Decrypt');
    await app.type('Input', 'Uggr dgkfofu, vgkar');
    await expect(app.output).toHaveText('Good morning, workd');
    await page.getByTestId('letter-G').last().click();
    for (const use of await page.getByTestId('letter-G').all()) {
        await expect(use).toHaveCSS('border-color', 'rgb(19, 98, 188)');
    }
    await page.getByTestId('letter-A').click();
    await app.press('button', 'Lock as L');
    await expect(app.output).toHaveText('Good morning, world');
    await app.sees('Cipher A stands for L, locked');
});

test('on the smallest phone, a tapped letter stays in view with the pad', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.chooseCipher('Substitution');
    await app.press('radio', 'Decrypt');
    await app.type('Input', ciphertextOf('Substitution'));
    await expect(page.getByText(/^Page 1 of/)).toBeVisible();
    const letter = page.getByTestId(/^letter-/).first();
    await letter.evaluate((cell) => cell.scrollIntoView({ block: 'end' }));
    await letter.click();
    await expect(app.control('button', 'Lock as X')).toBeInViewport({ ratio: 0.98 });
    await expect(letter).toBeInViewport({ ratio: 0.98 });
});

test('the page and the output hold still while plugs are typed', async ({ app, page }) => {
    const plugs = app.control('textbox', 'Plugboard pairs');
    const places = () =>
        Promise.all([plugs, app.control('button', 'Copy')].map((part) => part.boundingBox()));
    await app.chooseCipher('Enigma');
    await app.type('Input', ANSWER);
    await app.control('button', 'Next letter').waitFor();
    await page.getByTestId('picture').evaluate((picture) => picture.scrollIntoView());
    await expect(page.getByTestId('picture')).toBeInViewport({ ratio: 0.98 });
    // The page learns where it is only once scrolling has rested.
    await page.waitForTimeout(500);
    await plugs.click();
    const before = await places();
    await page.keyboard.type('A');
    await app.sees('No output. Plug A needs a second letter.');
    await app.sees('No picture. Plug A needs a second letter.');
    expect(await places()).toEqual(before);
});

test('after a keystroke refused at the limit, Backspace deletes the character before the caret', async ({
    app,
    page,
}) => {
    const input = app.control('textbox', 'Input');
    const rest = 'a'.repeat(19997);
    await app.type('Input', `xyz${rest}`);
    await input.evaluate((box) => box.setSelectionRange(3, 3));
    await page.keyboard.type('a');
    await expect(page.getByRole('alert')).toContainText('nothing was changed');
    await page.keyboard.press('Backspace');
    await expect(input).toHaveValue(`xy${rest}`);
});

test('Copied is not said when the browser refuses', async ({ app, page }) => {
    await page.evaluate(() => {
        navigator.clipboard.writeText = () => Promise.reject(new Error('denied'));
        document.execCommand = () => false;
    });
    await app.type('Input', 'Hello');
    await app.press('button', 'Copy');
    await expect(page.getByRole('alert')).toContainText('Could not copy');
});
