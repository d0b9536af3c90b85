import { ENGLISH } from '../support/samples';
import { expect, test } from './app';

test.use({ viewport: { width: 320, height: 568 } });

test('stepping follows a letter through Enigma’s double step', async ({ app, page }) => {
    await app.chooseCipher('Enigma');
    await app.type('Input', 'A'.repeat(102));
    for (let jump = 0; jump < 10; jump++) await app.press('button', 'On 10 letters');
    const lamp = (await app.output.textContent())[100];
    await expect(
        page.getByText(new RegExp(`^All three rotors step, .* BFX, .* as ${lamp}\\.$`)),
    ).toBeVisible();
});

for (const cipher of ['Rail Fence', 'Scytale', 'Caesar', 'Substitution', 'Vigenère', 'Enigma']) {
    test(`the ${cipher} picture fits the narrowest phone, and is no larger for a long text`, async ({
        app,
        page,
    }) => {
        const labels = page.getByTestId('picture').locator('text');
        await app.chooseCipher(cipher);
        await app.type('Input', ENGLISH);
        await app.sees('1 of 420');
        await expect(labels.filter({ hasText: '…' }).first()).toBeVisible();
        const count = await labels.count();
        await app.type('Input', ENGLISH.repeat(36));
        await app.sees('1 of 15,120');
        await expect(labels).toHaveCount(count);
        const isCut = (label) => {
            const [own, frame] = [label, label.closest('svg')].map((node) => node.getBoundingClientRect());
            return own.left < frame.left - 1 || own.right > frame.right + 1;
        };
        const cut = await Promise.all((await labels.all()).map((label) => label.evaluate(isCut)));
        expect(cut).not.toContain(true);
    });
}
