import { ANSWER, PUZZLES } from '../support/puzzles';
import { ENGLISH } from '../support/samples';
import { expect, test } from './app';

test.use({ viewport: { width: 360, height: 640 } });

async function expectInView(...parts) {
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.98 });
}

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
        await expectInView(app.control('textbox', label), app.output);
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
    await app.control('radio', 'Decrypt').press('Space');
    await expect(app.control('radio', 'Decrypt')).toBeChecked();
});

test('a text of wide characters scrolls to its end, drawn only near the view', async ({ app }) => {
    const region = app.control('region', 'Output');
    await app.type('Input', `${'漢字 abc '.repeat(2500)}last`);
    await expect(app.output).toContainText('def');
    expect((await app.output.textContent()).length).toBeLessThan(3000);
    await expect
        .poll(async () => {
            await region.evaluate((box) => (box.scrollTop = box.scrollHeight));
            return app.output.textContent();
        })
        .toMatch(/odvw$/);
});

test('a notice covers no control, and moves neither the output nor the input', async ({ app, page }) => {
    await app.type('Input', 'Hello');
    await expect(app.output).toHaveText('Khoor');
    const boxes = () =>
        Promise.all(
            [app.control('button', 'Swap'), app.control('textbox', 'Input')].map((control) =>
                control.boundingBox(),
            ),
        );
    const before = await boxes();
    await app.type('Input', 'x'.repeat(20001));
    const notice = await page.getByRole('alert').boundingBox();
    expect(await boxes()).toEqual(before);
    expect(notice.y + notice.height).toBeLessThanOrEqual(before[0].y);
    await app.press('button', 'Random key');
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('held sideways with the keyboard up, the field and the output have the room', async ({ app, page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await app.type('Input', 'Hello');
    await page.setViewportSize({ width: 844, height: 170 });
    await expect(app.control('tab', 'Cipher')).toBeHidden();
    await expect(app.control('textbox', 'Input')).toBeFocused();
    await expectInView(app.control('textbox', 'Input'), app.output);
    await page.setViewportSize({ width: 844, height: 390 });
    await expectInView(app.control('tab', 'Cipher'));
});

test('a whole alphabet and ten plug pairs fit their fields at 320 wide', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    for (const [cipher, label] of [
        ['Substitution', 'Cipher alphabet'],
        ['Enigma', 'Plugboard pairs'],
    ]) {
        await app.chooseCipher(cipher);
        await app.press('button', 'Random key');
        const field = app.control('textbox', label);
        await expect(field).toHaveValue(/^.{26,}$/);
        expect(await field.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
    }
});

test.describe('at 390×844 with safe areas', () => {
    test.use({ viewport: { width: 390, height: 844 } });
    test.beforeEach(async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
        await app.open();
        expect((await app.control('tab', 'Cipher').boundingBox()).y).toBeGreaterThanOrEqual(47);
    });

    test('the input, the first key control and the output are in view for each cipher', async ({ app }) => {
        await app.type('Input', ENGLISH);
        for (const [cipher, role, firstControl] of [
            ['Rail Fence', 'textbox', 'Rails'],
            ['Scytale', 'textbox', 'Diameter'],
            ['Caesar', 'textbox', 'Shift'],
            ['Substitution', 'textbox', 'Cipher alphabet'],
            ['Vigenère', 'textbox', 'Keyword'],
            ['Enigma', 'button', 'Left rotor: I'],
        ]) {
            await app.chooseCipher(cipher);
            for (const mode of ['Encrypt', 'Decrypt']) {
                await app.press('radio', mode);
                await expectInView(
                    app.control('textbox', 'Input'),
                    app.control(role, firstControl),
                    app.control('region', 'Output'),
                );
            }
        }
    });

    for (const { name, ciphertext, keyInWords } of PUZZLES) {
        test(`after a ${name} solve, so are the verdict, the key found and the plaintext`, async ({
            app,
            page,
        }) => {
            await app.chooseCipher(name);
            await app.press('radio', 'Decrypt');
            await app.type('Input', ciphertext);
            await app.press('button', 'Solve without key');
            await expect(app.output).toHaveText(ANSWER);
            await expectInView(
                app.control('textbox', 'Input'),
                page.getByText('Reads as English'),
                page.getByText(keyInWords),
                app.control('region', 'Output'),
            );
        });
    }
});
