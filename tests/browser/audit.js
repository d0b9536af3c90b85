import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './app';

const CONTROLS =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=switch], [role=menuitem]';

async function findFaults(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const small = await page.locator(CONTROLS).evaluateAll((controls) =>
        controls
            .filter(
                (control) =>
                    control.checkVisibility({ visibilityProperty: true }) &&
                    !control.closest('[aria-hidden=true]'),
            )
            .filter((control) => control.offsetWidth < 44 || control.offsetHeight < 44)
            .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
    );
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    return [...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`), ...small];
}

/** Expects no serious fault and no small target. Polled, since neither is final while something fades in. */
export const audit = (page, screen) => expect.poll(() => findFaults(page), { message: screen }).toEqual([]);
