import fs from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ROOT } from '../lib/apps.mjs';

const NAVY = '#0A1628';
const AMBER = '#F5A623';
const CHALK = '#F0EDE6';

// A stopwatch whose face is a handball. Drawn about the origin, within a radius of 50.
function mark(ink, accent) {
    const seam = `<path d="M0 -11.5V-21M-12.5 -30L0 -21L12.5 -30" />`;
    const seams = [0, 72, 144, 216, 288].map((angle) => `<g transform="rotate(${angle})">${seam}</g>`).join('');
    return `
        <g transform="translate(0 6)">
            <mask id="ball">
                <circle r="28" fill="white" />
                <g fill="none" stroke="black" stroke-width="2.6" stroke-linejoin="round">
                    <path d="M0 -11.5L10.94 -3.55L6.76 9.3H-6.76L-10.94 -3.55Z" />${seams}
                </g>
            </mask>
            <circle r="28" fill="${accent}" mask="url(#ball)" />
            <circle r="36" fill="none" stroke="${ink}" stroke-width="7" />
            <g fill="${ink}">
                <rect x="-4" y="-47" width="8" height="10" />
                <rect x="-11" y="-53" width="22" height="8" rx="3" />
                <rect x="-5" y="-48" width="10" height="11" rx="2.5" transform="rotate(45)" />
            </g>
        </g>`;
}

// `share` is how much of the width the mark takes. Launchers crop an adaptive icon to 61 % and a maskable one to 80 %.
const ICONS = [
    { file: 'assets/icon.png', size: 1024, share: 0.76, ground: NAVY },
    { file: 'assets/adaptive-icon.png', size: 1024, share: 0.54 },
    { file: 'assets/monochrome-icon.png', size: 1024, share: 0.54, accent: CHALK },
    { file: 'assets/splash.png', size: 1024, share: 0.9 },
    { file: 'assets/favicon.png', size: 48, share: 0.92, ground: NAVY },
    { file: 'public/icons/apple-touch.png', size: 180, share: 0.76, ground: NAVY },
    { file: 'public/icons/192.png', size: 192, share: 0.74, ground: NAVY },
    { file: 'public/icons/512.png', size: 512, share: 0.74, ground: NAVY },
];

for (const { file, size, share, ground, accent = AMBER } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
        <g transform="scale(${share})">${mark(CHALK, accent)}</g>
    </svg>`;
    const image = new Resvg(svg, { background: ground, fitTo: { mode: 'width', value: size } }).render();
    fs.writeFileSync(path.join(ROOT, 'packages/mobile', file), image.asPng());
}
