import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import * as texts from '../../../src/i18n/texts';

const TEXT_KEY_PATTERN = new RegExp(
    `\\b(${Object.keys(texts).join('|')})\\.[a-z]\\w+|\\{\\{\\w+|\\bundefined\\b|\\bNaN\\b`,
    'g',
);

/** Translation keys and unfilled placeholders, in visible text and in accessible names. */
export async function listUntranslatedKeys(page: Page, selector: string) {
    return (await page.locator(selector).ariaSnapshot()).match(TEXT_KEY_PATTERN) ?? [];
}

export async function listSeriousAxeViolations(page: Page, selector: string) {
    // Evaluating axe's source is slow, so a page gets it only once.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'window.axe;' : undefined;
    // Legacy mode skips the second page that AxeBuilder opens to merge the results of frames.
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .include(selector)
        .options({ resultTypes: ['violations'] })
        // A slow rule; its impact is only moderate.
        .disableRules('region')
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} in ${node.html}`);
}

/**
 * Texts that extend sideways past an ancestor, which clips them or scrolls the page.
 * A table in its own horizontal scroll view is allowed to be wider than that view.
 */
export function listOverflowingTexts(page: Page) {
    return page.evaluate(() => {
        const TOLERANCE_PX = 1;

        function isOverflowing(textNode: Node) {
            const range = document.createRange();
            // Words are measured singly, because a space at the end of a line hangs outside its box.
            const wordBoxes = [...textNode.textContent.matchAll(/\S+/g)].flatMap((word) => {
                range.setStart(textNode, word.index);
                range.setEnd(textNode, word.index + word[0].length);
                return [...range.getClientRects()];
            });
            const left = Math.min(...wordBoxes.map((box) => box.left)) + TOLERANCE_PX;
            const right = Math.max(...wordBoxes.map((box) => box.right)) - TOLERANCE_PX;

            for (let element = textNode.parentElement; element; element = element.parentElement) {
                const { overflowX, overflowY, textOverflow, display } = getComputedStyle(element);
                const isHorizontalScrollView = overflowX === 'auto' && overflowY === 'hidden';
                if (isHorizontalScrollView || textOverflow === 'ellipsis') return false;
                const box = element.getBoundingClientRect();
                if (display !== 'contents' && (left < box.left || right > box.right)) return true;
            }
            return false;
        }

        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        const overflowingTexts: string[] = [];
        while (walker.nextNode()) {
            if (isOverflowing(walker.currentNode))
                overflowingTexts.push(walker.currentNode.textContent);
        }
        return overflowingTexts;
    });
}

export function hasHorizontalScroll(page: Page) {
    return page.evaluate(() => document.body.scrollWidth > window.innerWidth);
}

/** Texts that end in an ellipsis, or that are taller than their container. */
export function listTruncatedTexts(page: Page) {
    return page.locator('[dir="auto"]:not([aria-hidden]):visible').evaluateAll((elements) => {
        // A glyph's box is slightly taller than its line.
        const HEIGHT_TOLERANCE = 1.2;
        return elements
            .filter(
                ({ scrollWidth, clientWidth, scrollHeight, clientHeight, parentElement }) =>
                    scrollWidth > clientWidth + 1 ||
                    scrollHeight >
                        Math.min(clientHeight, parentElement.clientHeight) * HEIGHT_TOLERANCE,
            )
            .map(({ textContent }) => textContent);
    });
}

/** Words that do not fit their column and continue on the next line. */
export function listBrokenWords(page: Page) {
    return page.evaluate(() => {
        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        const range = document.createRange();
        const brokenWords: string[] = [];
        while (walker.nextNode()) {
            const textNode = walker.currentNode;
            // Web and e-mail addresses may break anywhere.
            for (const word of textNode.textContent.matchAll(/(?<=^|\s)[\p{L}\d,:]+(?=\s|$)/gu)) {
                range.setStart(textNode, word.index);
                range.setEnd(textNode, word.index + word[0].length);
                const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
                if (lineTops.size > 1) brokenWords.push(word[0]);
            }
        }
        return brokenWords;
    });
}
