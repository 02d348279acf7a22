const FRAME_ID = 'report-frame';

/** Opens the browser's print dialog on the report. On the web expo-print would print the app's own page. */
export async function deliverReport(html: string): Promise<void> {
    // The frame stays until the next report: some browsers return from print() while their dialog still reads it.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: 'Game report', srcdoc: html });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    if (!frame.contentWindow) throw new Error('The report has no window to print');
    frame.contentWindow.print();
}
