import { expect } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import type { Phone } from './phone';

// PDF.js needs this to read pictures, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
    return this.slice(0, length);
};

/** Stands in for the print dialog, and keeps each page that it was opened on. */
export async function watchPrinter({ context }: Phone) {
    const printed: string[] = [];
    await context.exposeFunction('sendToPrinter', (page: string) => printed.push(page));
    await context.addInitScript(() => {
        window.print = () => window.sendToPrinter(`<!doctype html>${document.documentElement.outerHTML}`);
    });
    return printed;
}

/** A stroke on the pad, through points given as shares of its width and height. */
export async function draw(phone: Phone, ...points: [number, number][]) {
    const { mouse } = phone.page;
    await expect(phone.get('signature-pad')).toBeVisible();
    const { x, y, width, height } = (await phone.get('signature-pad').boundingBox())!;
    const [first, ...rest] = points.map(([across, down]) => [x + across * width, y + down * height] as const);
    await mouse.move(...first);
    await mouse.down();
    for (const point of rest) await mouse.move(...point, { steps: 6 });
    await mouse.up();
}

/** Signs with a zigzag over the left half and a line under the right, and saves. */
export async function sign(phone: Phone) {
    await draw(phone, [0.1, 0.7], [0.2, 0.2], [0.3, 0.7], [0.4, 0.2]);
    await draw(phone, [0.6, 0.8], [0.9, 0.8]);
    await phone.tap('signature-save');
    await expect(phone.get('signature-pad')).toHaveCount(0);
}

/** Prints a page to a real PDF, which is left at `path`, and reads it back. */
export async function pdfOf({ context }: Phone, html: string, path: string) {
    const page = await context.newPage();
    await page.setContent(html);
    const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ path, preferCSSPageSize: true })));
    const names = await page.locator('bdi').allTextContents();
    await page.close();
    const { text } = await extractText(pdf, { mergePages: true });
    const [, , width, height] = (await pdf.getPage(1)).view;
    const images = await extractImages(pdf, pdf.numPages);
    return {
        pages: pdf.numPages,
        size: { width, height },
        text: text.replace(/\s+/g, ' '),
        names,
        /** Emoji are pictures too, but small ones. */
        signature: images.find((image) => image.width > 500),
    };
}

/** The darkest pixel just above or below a point given as for `draw`: 0 is black and 255 white. */
export function brightnessAt({ data, width, height, channels }, across: number, down: number) {
    const [x, y] = [Math.round(across * width), Math.round(down * height)];
    return Math.min(...[-3, 0, 3].map((by) => data[((y + by) * width + x) * channels]));
}
