import { REPORT_PAGE } from '@handball/shared';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Makes a PDF of the report and opens the share sheet. */
export async function deliverReport(html: string): Promise<void> {
    const { width, height, margin } = REPORT_PAGE;
    // Android takes the margins from the page's own style; iOS needs them here.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'Game report' });
}
