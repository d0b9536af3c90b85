import { databaseWithItems, replaceDatabase } from '../../scripts/browser_database';
import { drive, expect, test as inPrivateWindow } from './app';

// A profile on disk, as most people have: a private window reports a full disk in another way.
const test = inPrivateWindow.extend({
    context: async ({ playwright, launchOptions, baseURL, viewport }, run) => {
        const context = await playwright.chromium.launchPersistentContext('', {
            ...launchOptions,
            baseURL,
            viewport,
        });
        await run(context);
        await context.close();
    },
});

const LONG_TEXT = 'top secret'.repeat(2000);

async function openWithItems(app, count, text) {
    await replaceDatabase(app.page, await databaseWithItems(count, text));
    await app.open();
    await app.press('tab', 'Saved');
}

test.describe('a second tab', () => {
    async function openSecondTab(app, context) {
        await app.type('Input', 'first');
        await app.type('Shift', '1');
        await app.saveAs('Kept');
        // The output follows a rest in typing, as the stored draft does.
        await app.press('tab', 'Cipher');
        await expect(app.output).toHaveText('gjstu');
        const second = drive(await context.newPage());
        await second.open();
        await expect(second.page.getByRole('alert')).toContainText('the app is open in another tab');
        await second.type('Input', 'abc');
        await expect(second.output).toHaveText('def');
        return second;
    }

    async function expectBothDrafts(second) {
        await expect(second.page.getByRole('alert')).toContainText('It is now in Saved');
        await expect(second.output).toHaveText('def');
        await second.press('tab', 'Saved');
        await expect(second.page.getByRole('button', { name: /^Open / })).toHaveText([
            /Earlier draft.*gjstu/,
            /Kept/,
        ]);
    }

    test('takes over once the first closes, and both drafts are kept', async ({ app, page, context }) => {
        const second = await openSecondTab(app, context);
        await page.close();
        await expectBothDrafts(second);
    });

    test('never overwrites the stored draft on a reload', async ({ app, page, context }) => {
        const second = await openSecondTab(app, context);
        await page.close();
        await second.page.reload();
        await expectBothDrafts(second);
    });
});

test('keys typed just before the tab closes are there in the next', async ({ app, page, context }) => {
    // The database's worker hears nothing more, as when the page ends before it can write.
    await page.evaluate(() => (window.Worker.prototype.postMessage = () => {}));
    await app.type('Input', 'the very last key');
    await page.close();
    const next = drive(await context.newPage());
    await next.open();
    await expect(next.control('textbox', 'Input')).toHaveValue('the very last key');
    await expect.poll(() => next.page.evaluate(() => localStorage.length)).toBe(0);
});

test('a file that is no database is set aside, and saving works again', async ({ app, page }) => {
    await replaceDatabase(page, Buffer.alloc(8192, 'x'));
    await app.open();
    await app.type('Input', 'abc');
    await app.press('button', 'Start anew');
    await app.press('button', 'Start new file');
    await expect(page.getByText(/Nothing is being saved/)).toHaveCount(0);
    await app.saveAs('After');
    await page.reload();
    await expect(app.output).toHaveText('def');
    await app.press('tab', 'Saved');
    await app.sees('After');
});

test('an opened item and a key from Tools come into view, however far Cipher was scrolled', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.chooseCipher('Enigma');
    await app.type('Input', 'abc');
    await app.saveAs('Kept');
    await app.press('tab', 'Cipher');
    await page.getByTestId('picture').scrollIntoViewIfNeeded();
    await expect(app.control('textbox', 'Input')).not.toBeInViewport();
    await app.press('tab', 'Saved');
    await page.getByRole('button', { name: /^Open Kept/ }).click();
    await expect(app.control('textbox', 'Input')).toBeInViewport({ ratio: 1 });

    await app.press('tab', 'Tools');
    await app.press('button', 'Generate');
    await page
        .getByRole('button', { name: /^Use as key/ })
        .first()
        .click();
    await expect(app.control('textbox', 'Keyword')).toBeInViewport({ ratio: 1 });
});

test.describe('with 4 MB of items', () => {
    /** Has the browser itself refuse every byte past `free` more. */
    async function openWithRoom(app, free) {
        const { page } = app;
        await replaceDatabase(page, await databaseWithItems(100, LONG_TEXT));
        const { origin } = new URL(page.url());
        const browser = await page.context().newCDPSession(page);
        const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
        await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + free });
        await app.open();
        await app.press('tab', 'Saved');
    }

    const storedBytes = (page) =>
        page.evaluate(async () => {
            const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
            let bytes = '';
            for await (const handle of pool.values()) bytes += await (await handle.getFile()).text();
            return { length: bytes.length, holdsText: bytes.includes('top secret') };
        });

    for (const free of [1 << 20, 8192]) {
        test(`and ${free} bytes free, deleting works, leaves no trace and makes room`, async ({
            app,
            page,
        }) => {
            await openWithRoom(app, free);
            await app.press('button', 'More actions for Item 99');
            await app.press('menuitem', 'Delete');
            await app.press('button', 'Delete');
            await app.sees('Deleted');
            await page.reload();
            await app.press('tab', 'Saved');
            await app.sees('Item 98');
            await expect(page.getByText('Item 99')).toHaveCount(0);

            await app.press('button', 'Settings');
            await app.press('button', 'Delete all saved items');
            await app.press('button', 'Delete all');
            await app.sees('All saved items deleted');
            const { length, holdsText } = await storedBytes(page);
            expect(holdsText).toBe(false);
            expect(length).toBeLessThan(100000);

            await app.press('button', 'Back');
            await app.press('tab', 'Cipher');
            await app.type('Input', LONG_TEXT);
            await app.saveAs('After');
            await page.reload();
            await app.press('tab', 'Saved');
            await expect(page.getByRole('button', { name: /^Open / })).toHaveText([/After/]);
        });
    }

    test('and 8192 bytes free, a save is refused whole, with the true cause', async ({ app, page }) => {
        await openWithRoom(app, 8192);
        await app.press('tab', 'Cipher');
        await app.type('Input', LONG_TEXT);
        await app.press('button', 'Save');
        await app.type('Title', 'Too much');
        await page.keyboard.press('Enter');
        await expect(page.getByRole('dialog')).toContainText('Storage is full. Nothing was saved');
        await page.reload();
        await app.press('tab', 'Saved');
        await expect(page.getByRole('button', { name: /^Open / }).first()).toContainText('Item 99');
    });
});

test('after a save the new row is in view', async ({ app, page }) => {
    await openWithItems(app, 30, 'abc');
    await page.getByText('Item 22').scrollIntoViewIfNeeded();
    await expect(page.getByText('Item 29')).not.toBeInViewport();
    await app.press('tab', 'Cipher');
    await app.type('Input', 'abc');
    await app.saveAs('Newest');
    await expect(page.getByText('Newest')).toBeInViewport();
});

test('one row is swiped open at a time', async ({ app, page }) => {
    await openWithItems(app, 3, 'abc');
    for (const title of ['Item 2', 'Item 1']) {
        const { y } = await page.getByText(title).boundingBox();
        await page.mouse.move(300, y + 30);
        await page.mouse.down();
        await page.mouse.move(80, y + 30, { steps: 8 });
        await page.mouse.up();
    }
    await expect(app.control('button', 'Rename')).toHaveCount(1);
    await expect(page.getByRole('menu')).toHaveCount(0);
    await app.press('button', 'Rename');
    await expect(app.control('textbox', 'Title')).toHaveValue('Item 1');
});
