import {
    AMBIGUOUS,
    ANSWER,
    ENIGMA_KEY,
    ENIGMA_PUZZLE,
    ENIGMA_TRAFFIC,
    FLAG,
    KEYED,
} from '../support/puzzles';
import { expect, test } from './app';
import { audit } from './audit';

async function paste(app, cipher, ciphertext) {
    await app.chooseCipher(cipher);
    await app.press('radio', 'Decrypt');
    await app.type('Input', ciphertext);
}

for (const colorScheme of ['light', 'dark']) {
    test.describe(colorScheme, () => {
        test.use({ colorScheme, viewport: { width: 320, height: 568 } });

        test('a short text is tried anyway, for its keyword or its several readings', async ({
            app,
            page,
        }) => {
            await paste(app, 'Substitution', KEYED.ciphertext);
            await app.press('button', 'Solve without key');
            await app.sees('Need at least 50 letters to solve');
            await audit(page, 'refusal');
            await app.press('button', 'Try anyway');
            await app.sees('Substitution · Keyword SWITCHBOARD, K2');
            await expect(app.output).toHaveText(KEYED.plain);

            await app.type('Input', AMBIGUOUS.ciphertext);
            await app.press('button', 'Solve without key');
            await app.press('button', 'Try anyway');
            const second = page
                .getByRole('radiogroup', { name: /best first/ })
                .getByRole('radio')
                .nth(1);
            await second.click();
            await expect(app.output).toHaveText(await second.textContent());
            await audit(page, 'readings');
        });

        test('known words give a flag', async ({ app, page }) => {
            await paste(app, 'Vigenère', FLAG.ciphertext);
            await app.press('button', 'Add known words');
            await expect(app.control('textbox', 'Known words')).toBeFocused();
            await page.keyboard.type('secretCTF');
            await app.press('button', 'Solve without key');
            await expect(app.output).toHaveText(FLAG.plain);
            await audit(page, 'known words');
        });

        test("Enigma's rotors and start are found from its rings and plugs", async ({ app, page }) => {
            await paste(app, 'Enigma', ENIGMA_PUZZLE);
            await app.type('Ring settings', '02 21 12');
            await app.press('checkbox', 'Ring settings: Known');
            await app.type('Plugboard pairs', ENIGMA_KEY.plugs.join(' '));
            await app.press('button', 'Solve without key');
            await expect(app.output).toHaveText(ANSWER);
            await expect(app.control('textbox', 'Start positions')).toHaveValue(ENIGMA_KEY.positions);
            await audit(page, 'solved');
        });

        test('a long search leaves the app usable, and Stop keeps its best key', async ({ app, page }) => {
            await paste(app, 'Enigma', ENIGMA_TRAFFIC);
            await app.press('checkbox', 'Plugboard pairs: May be more');
            await app.press('button', 'Solve without key');
            await expect(page.getByText(/%, up to/)).toBeVisible();
            await expect(page.getByText('Nothing yet')).toBeHidden();
            await audit(page, 'progress');
            await app.press('radio', 'Encrypt');
            await app.type('Input', 'AAAAA');
            await expect(app.output).toHaveText('BDZGO');
            await app.press('button', 'Stop');
            await app.sees('The Enigma search has ended');
            await audit(page, 'waiting result');
            await app.press('button', 'Show its text and key');
            await expect(page.getByText(/^Stopped early/)).toBeVisible();
            await expect(app.control('textbox', 'Plugboard pairs')).not.toHaveValue('');
            await audit(page, 'stopped');
        });
    });
}
