// Draws the app's icons, a cipher disc around a keyhole, into assets/icons.
const { chromium } = require('@playwright/test');

const { launchOptions } = require('./chromium');

const ring = (radius, width, teeth, gap, turn, colour) =>
    `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}" pathLength="${teeth}"
        stroke-dasharray="${1 - gap} ${gap}" transform="rotate(${turn})"/>`;

const DISC = `${ring(88, 22, 13, 0.16, -88, '#64B5F6')}${ring(62, 18, 13, 0.2, -74, '#E0E0E0')}
    <circle cy="-11" r="19" fill="#64B5F6"/><path d="M-8 -2h16l8 36h-32z" fill="#64B5F6"/>`;

// `reach` is half the picture's width, in units where the disc's radius is 100.
const ICONS = [
    { name: 'icon', size: 1024, reach: 132, ground: '#0A0A0A' },
    { name: 'mark', size: 1024, reach: 180, ground: 'transparent' },
    { name: 'favicon', size: 64, reach: 108, ground: '#0A0A0A' },
];

(async () => {
    const browser = await chromium.launch(launchOptions);
    for (const { name, size, reach, ground } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`<body style="margin: 0; background: ${ground}">
            <svg style="display: block" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">${DISC}</svg>`);
        await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
    }
    await browser.close();
})();
