import { disciplineOf, type Offender } from '../game/punishments';
import { TEAMS, type Match, type Team } from '../game/records';
import { timeoutsOf } from '../game/timeouts';
import { offenderText, timesOf } from '../wording/entries';
import { SIDE_LABELS, teamName, whoLabel } from '../wording/labels';
import { html, isolated, type Markup } from './html';

const offenderLine = (offender: Offender) => html`<p><b>${whoLabel(offender.who)}</b> ${offenderText(offender)}</p>`;

const teamsRow = (topic: string, cellOf: (team: Team) => string | number | Markup[]) =>
    html`<tr>
        <th>${topic}</th>
        ${TEAMS.map((team) => html`<td>${cellOf(team)}</td>`)}
    </tr>`;

/** Time-outs and punishments, with a column for each team. */
export function teamsSection(match: Match) {
    const offendersOf = (team: Team) => disciplineOf(match).offenders.filter((offender) => offender.team === team);
    const count = (kind: 'suspensions' | 'disqualifications') => (team: Team) =>
        offendersOf(team).flatMap((offender) => offender[kind]).length;
    return html`<h2>Time-outs and punishments</h2>
        <table class="ruled">
            <thead>
                <tr>
                    <th class="topic"></th>
                    ${TEAMS.map((team) => html`<th>${SIDE_LABELS[team]}: ${isolated(teamName(match.game, team))}</th>`)}
                </tr>
            </thead>
            ${teamsRow('Team time-outs', (team) => timesOf(timeoutsOf(match, team)) || 'None')}
            ${teamsRow('Suspensions', count('suspensions'))} ${teamsRow('Disqualifications', count('disqualifications'))}
            ${teamsRow('Punished', (team) => (offendersOf(team).length > 0 ? offendersOf(team).map(offenderLine) : 'Nobody'))}
        </table>`;
}
