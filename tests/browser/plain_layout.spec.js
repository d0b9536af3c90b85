import { expect, test } from './app';

/** The different widths of the options in each choice on show, to the pixel. */
const optionWidths = (page) =>
    page.getByRole('radiogroup').evaluateAll((groups) =>
        groups.map((group) => {
            const options = [...group.querySelectorAll('[role=radio]')];
            return [...new Set(options.map((option) => Math.round(option.getBoundingClientRect().width)))];
        }),
    );

for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
]) {
    test.describe(`at ${viewport.width} wide`, () => {
        test.use({ viewport });

        for (const [role, name, anOption] of [
            ['button', /^Cipher: /, 'Enigma'],
            ['tab', 'Analysis', 'Fitness'],
            ['tab', 'Tools', 'Number range'],
            ['button', 'Settings', 'Dark'],
        ]) {
            test(`the choices behind ${name} have equal columns`, async ({ app, page }) => {
                await app.press(role, name);
                await expect(app.control('radio', anOption)).toBeVisible();
                await expect
                    .poll(async () => (await optionWidths(page)).filter(({ length }) => length > 1))
                    .toEqual([]);
            });
        }

        test('“Copied” hides no generated value', async ({ app, page }) => {
            await app.press('tab', 'Tools');
            await app.press('button', 'Generate');
            const copy = page.getByRole('button', { name: /^Copy / });
            await expect(copy.last()).toBeInViewport({ ratio: 1 });
            // A click that has to wait for the scroll would scroll the page itself.
            await copy.last().press('Enter');
            await app.sees('Copied');
            await expect(copy.last()).toBeInViewport({ ratio: 1 });
        });
    });
}

test('the first screen does not wait for the icon font, and does not move when it comes', async ({
    app,
    page,
}) => {
    let letThrough;
    const isLetThrough = new Promise((resolve) => (letThrough = resolve));
    await page.route('**/MaterialDesignIcons*', (route) => isLetThrough.then(() => route.continue()));
    await page.reload({ waitUntil: 'commit' });
    await app.type('Input', 'Hello');
    await expect(app.output).toHaveText('Khoor');
    const places = () =>
        page
            .getByRole('button')
            .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
    await app.sees('1 of 5');
    const before = await places();
    letThrough();
    await page.waitForFunction(() =>
        [...document.fonts].some(
            ({ family, status }) => family.includes('MaterialDesignIcons') && status === 'loaded',
        ),
    );
    await expect(app.control('button', 'Settings')).toHaveText('\u{f08bb}');
    expect(await places()).toEqual(before);
});

test('a picture behind Settings logs no error', async ({ app, page }) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await app.type('Input', 'Hello');
    await app.sees('1 of 5');
    await app.press('button', 'Settings');
    await app.press('radio', 'Dark');
    await app.press('button', 'Back');
    await app.sees('1 of 5');
    expect(errors).toEqual([]);
});
