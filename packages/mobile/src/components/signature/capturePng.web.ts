import { pngUri } from '@handball/shared';
import type { View } from 'react-native';
import { SHEET } from './strokes';

/** The browser draws the sheet's SVG itself. view-shot would add 200 KB here, copy the whole page and wait on a timer. */
export async function capturePng(sheet: View): Promise<string> {
    const drawing = (sheet as unknown as HTMLElement).querySelector('svg');
    const canvas = Object.assign(document.createElement('canvas'), { width: SHEET.width, height: SHEET.height });
    const context = canvas.getContext('2d');
    if (!drawing || !context) throw new Error('The signature cannot be drawn');
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(drawing))}`;
    await image.decode();
    context.fillStyle = SHEET.paper;
    context.fillRect(0, 0, SHEET.width, SHEET.height);
    context.drawImage(image, 0, 0, SHEET.width, SHEET.height);
    return canvas.toDataURL('image/png').slice(pngUri('').length);
}
