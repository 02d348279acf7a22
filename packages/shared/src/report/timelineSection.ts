import type { Game, Match } from '../game/records';
import { formatClock } from '../game/time';
import { timelineOf, type TimelineRow } from '../game/timeline';
import { groupsOf, type Group } from '../groups';
import { entryText } from '../wording/entries';
import { briefTeamLabel, periodLabel, scoreLabel } from '../wording/labels';
import { html, isolated } from './html';

function entryRow(game: Game, row: TimelineRow) {
    const { entry, score, verdict } = row;
    return html`<tr class="${verdict && 'punishment'} ${verdict?.disqualifies && 'serious'}">
        <td>${formatClock(entry.gameTimeMs)}</td>
        <td>${entry.type === 'goal' && scoreLabel(score)}</td>
        <td>${isolated(briefTeamLabel(game, entry.team))}</td>
        <td>${entryText(game, row)}</td>
    </tr>`;
}

const periodTable = (game: Game, rows: Group<TimelineRow>) =>
    html`<table class="ruled timeline">
        <colgroup>
            <col class="number" />
            <col class="number" />
            <col class="side" />
            <col />
        </colgroup>
        <thead>
            <tr>
                <th colspan="4">${periodLabel(game, rows[0].entry.period)}</th>
            </tr>
        </thead>
        ${rows.map((row) => entryRow(game, row))}
    </table>`;

/** Two periods stand side by side, which keeps a match to two pages. */
export function timelineSection(match: Match) {
    const periods = groupsOf(timelineOf(match), ({ entry }) => entry.period);
    const pairs = groupsOf(periods, (rows) => Math.floor(periods.indexOf(rows) / 2));
    return html`<h2>Timeline</h2>
        ${periods.length === 0 && html`<p>Nothing was entered</p>`}
        ${pairs.map(
            (pair) =>
                html`<table class="pair">
                    <tr>
                        ${pair.map((rows) => html`<td>${periodTable(match.game, rows)}</td>`)}
                    </tr>
                </table>`
        )}`;
}
