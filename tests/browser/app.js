import { test as base, expect } from '@playwright/test';

/** What a person does in the app, on one browser page. */
export function drive(page) {
    const control = (role, name) => page.getByRole(role, { name, exact: true });
    const press = (role, name) => control(role, name).click();
    const type = (label, text) => control('textbox', label).fill(text);
    return {
        page,
        control,
        press,
        type,
        output: page.getByTestId('output'),
        sees: (text) => expect(page.getByText(text, { exact: true })).toBeVisible(),
        async open() {
            await page.goto('/');
            await control('textbox', 'Input').waitFor();
        },
        async chooseCipher(name) {
            await page.getByRole('button', { name: /^Cipher: / }).click();
            await press('radio', name);
        },
        async saveAs(title) {
            await press('button', 'Save');
            await type('Title', title);
            await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
            await expect(page.getByRole('dialog')).toHaveCount(0);
        },
    };
}

/** Every test gets the app freshly installed, and fails on a crash or on a request to another origin. */
export const test = base.extend({
    app: async ({ page, context, baseURL }, run) => {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.message));
        context.on('request', (request) => {
            if (new URL(request.url()).origin !== baseURL) faults.push(request.url());
        });
        const app = drive(page);
        await app.open();
        await run(app);
        expect(faults).toEqual([]);
    },
});

export { expect };
