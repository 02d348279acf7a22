import type { Page } from '@playwright/test';

const SMALLEST_CONTROL = 48;
// Layout rounds to fractions of a pixel.
const SLACK = 0.6;

export interface Box {
    name: string;
    left: number;
    top: number;
    right: number;
    bottom: number;
}

/** Where the visible matches of a selector lie. */
export const boxesOf = (page: Page, selector: string): Promise<Box[]> =>
    page
        .locator(selector)
        .filter({ visible: true })
        .evaluateAll((elements) =>
            elements.map((element) => {
                const { left, top, right, bottom } = element.getBoundingClientRect();
                return { name: element.dataset.testid ?? element.ariaLabel ?? element.textContent, left, top, right, bottom };
            })
        );

export const controlsOf = (page: Page) => boxesOf(page, 'button, [role=button], [role=switch], [role=radio], input');

export const byIds = (...testIds: string[]) => testIds.map((id) => `[data-testid="${id}"]`).join(', ');

export const isInside = (inner: Box, outer: Omit<Box, 'name'>) =>
    inner.left >= outer.left - SLACK &&
    inner.top >= outer.top - SLACK &&
    inner.right <= outer.right + SLACK &&
    inner.bottom <= outer.bottom + SLACK;

const overlap = (a: Box, b: Box) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

export const tooSmall = (controls: Box[]) =>
    controls
        .filter(({ left, top, right, bottom }) => Math.min(right - left, bottom - top) < SMALLEST_CONTROL - SLACK)
        .map(({ name, left, top, right, bottom }) => `${name} is only ${right - left} × ${bottom - top}`);

export function misplaced(page: Page, boxes: Box[]): string[] {
    const { width, height } = page.viewportSize()!;
    const screen = { left: 0, top: 0, right: width, bottom: height };
    return boxes.flatMap((box, index) => [
        ...(isInside(box, screen) ? [] : [`${box.name} leaves the screen`]),
        ...boxes
            .slice(0, index)
            .filter((other) => overlap(box, other))
            .map((other) => `${box.name} overlaps ${other.name}`),
    ]);
}
