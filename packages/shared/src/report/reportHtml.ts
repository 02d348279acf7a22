import type { Match } from '../game/records';
import { rulesText } from '../presets/ruleFields';
import { UNOFFICIAL_NOTICE } from '../wording/notices';
import { html, isolated, type Markup } from './html';
import { REPORT_STYLE } from './reportStyle';
import { resultSection } from './resultSection';
import { teamsSection } from './teamsSection';
import { timelineSection } from './timelineSection';

export { REPORT_PAGE } from './reportStyle';

export interface ReportDetails {
    /** The game's start, in the device's time zone. */
    startText: string;
    refereeName: string;
    signaturePng?: string;
}

export const pngUri = (base64: string) => `data:image/png;base64,${base64}`;

const fact = (label: string, value: Markup | string) =>
    html`<tr>
        <th class="quiet">${label}</th>
        <td>${value}</td>
    </tr>`;

/** The game report as a page that needs no other file. Without a signature it leaves a line to sign on. */
export function reportHtml(match: Match, { startText, refereeName, signaturePng }: ReportDetails): string {
    const { homeName, awayName, competition, venue, presetSnapshot } = match.game;
    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <title>Game report: ${homeName} – ${awayName}</title>
                ${REPORT_STYLE}
            </head>
            <body>
                <h1>Handball game report</h1>
                <table class="facts">
                    ${competition && fact('Competition', isolated(competition))} ${venue && fact('Venue', isolated(venue))}
                    ${fact('Date', startText)}
                    ${fact('Rules', html`${isolated(presetSnapshot.name)}: ${rulesText(presetSnapshot)}`)}
                </table>
                ${resultSection(match)} ${teamsSection(match)} ${timelineSection(match)}
                <footer>
                    <div class="signature">${signaturePng && html`<img alt="Signature" src="${pngUri(signaturePng)}" />`}</div>
                    <p>Referee${refereeName && html`: <b>${isolated(refereeName)}</b>`}</p>
                    <p class="quiet notice">${UNOFFICIAL_NOTICE}</p>
                </footer>
            </body>
        </html>`.source;
}
