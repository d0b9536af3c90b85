import { PUZZLES } from '../support/puzzles';
import { ENGLISH } from '../support/samples';
import { test } from './app';
import { audit } from './audit';

for (const colorScheme of ['light', 'dark']) {
    test.describe(colorScheme, () => {
        test.use({ colorScheme, viewport: { width: 320, height: 568 } });

        test('Cipher', async ({ app, page }) => {
            await audit(page, 'empty');
            await app.press('button', 'Cipher: Caesar');
            await audit(page, 'cipher picker');
            await app.press('button', 'Cancel');
            await app.press('radio', 'Decrypt');
            for (const { name, ciphertext } of PUZZLES) {
                await app.chooseCipher(name);
                await app.type('Input', ciphertext);
                await app.press('button', 'Solve without key');
                await app.sees('Reads as English');
                await audit(page, name);
            }
            await app.chooseCipher('Substitution');
            await app.type('Input', 'ITSSGVGKSR');
            await app.press('button', 'Lock as H');
            await app.press('switch', 'Words');
            await audit(page, 'a lock, and word breaks');
            await app.chooseCipher('Enigma');
            await audit(page, 'Enigma');
            await app.type('Plugboard pairs', 'AB AC');
            await app.type('Input', 'x'.repeat(20001));
            await audit(page, 'an error and a notice');
            await app.press('button', 'Left ring: A · 01');
            await audit(page, 'ring picker');
        });

        test('Analysis and Tools', async ({ app, page }) => {
            await app.press('tab', 'Analysis');
            await audit(page, 'empty');
            await app.type('Text to analyse', `Xqzj wjrds ${ENGLISH}${ENGLISH}`);
            for (const section of ['Letters', 'N-grams', 'Words', 'Repeats', 'Coincidence', 'Fitness']) {
                await app.press('radio', section);
                await audit(page, section);
            }
            await app.sees('Weakest quadgrams');
            await audit(page, 'Fitness, loaded');
            await app.press('tab', 'Tools');
            await app.press('button', 'Generate');
            await audit(page, 'Tools');
        });

        test('Saved and Settings', async ({ app, page }) => {
            await app.type('Input', 'Hello');
            await app.saveAs('Test');
            await audit(page, 'Saved');
            await app.press('button', 'More actions for Test');
            await audit(page, 'menu');
            await app.press('menuitem', 'Rename');
            await audit(page, 'sheet');
            await app.press('button', 'Cancel');
            await app.press('button', 'Settings');
            await audit(page, 'Settings');
            await app.press('button', 'Delete all saved items');
            await audit(page, 'confirm dialog');
        });
    });
}
