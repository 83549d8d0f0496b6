import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { runCommand } from '../server/src/process';
import { lightColors } from '../src/theme/colors';
import { getChromiumLaunchOptions } from './chromium';

const BRANDING_DIRECTORY = 'assets/branding';
const { gold, heroStart, heroEnd } = lightColors;
const NAVY_GRADIENT = `linear-gradient(225deg, ${heroStart}, ${heroEnd} 70%)`;

/** `margin` is the space around the 100-unit mark. */
const IMAGES = [
    {
        name: 'icon',
        size: 1024,
        margin: 10,
        color: gold,
        hasRings: true,
        background: NAVY_GRADIENT,
    },
    {
        name: 'adaptive-icon',
        size: 1024,
        margin: 35,
        color: gold,
        hasRings: true,
        background: 'none',
    },
    { name: 'splash', size: 1024, margin: 25, color: gold, hasRings: true, background: 'none' },
    {
        name: 'notification-icon',
        size: 96,
        margin: -14,
        color: 'white',
        hasRings: false,
        background: 'none',
    },
    { name: 'favicon', size: 96, margin: -8, color: gold, hasRings: false, background: heroEnd },
];

const RINGS = [44, 56, 68]
    .map(
        (radius, index) =>
            `<circle cx="50" cy="50" r="${radius}" fill="none" stroke="${gold}" stroke-width="0.7" opacity="${0.4 - index * 0.13}"/>`,
    )
    .join('');

runCommand(async () => {
    const mark = await readFile(`${BRANDING_DIRECTORY}/mark.svg`, 'utf8');
    const bellPath = / d="([^"]+)"/.exec(mark)?.[1];
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const page = await browser.newPage();
    for (const { name, size, margin, color, hasRings, background } of IMAGES) {
        const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
        await page.setContent(`<svg width="${size}" height="${size}" viewBox="${viewBox}" style="background: ${background}">
            ${hasRings ? RINGS : ''}<path fill="${color}" d="${bellPath}"/></svg>`);
        await page
            .locator('svg')
            .screenshot({ path: `${BRANDING_DIRECTORY}/${name}.png`, omitBackground: true });
    }
    await browser.close();
});
