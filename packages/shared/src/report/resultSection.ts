import type { Game, Match, Team } from '../game/records';
import { halfTimeScoreOf, periodScoresOf, scoreOf, type Score } from '../game/score';
import { endingLabel, periodLabel, scoreLabel, SIDE_LABELS, teamName } from '../wording/labels';
import { html, isolated } from './html';

const teamCell = (game: Game, team: Team) =>
    html`<td>
        <p class="quiet">${SIDE_LABELS[team]}</p>
        <p class="team">${isolated(teamName(game, team))}</p>
    </td>`;

const partScore = (label: string, score: Score) => html`<span>${label} <b>${scoreLabel(score)}</b></span> `;

export function resultSection(match: Match) {
    const { game } = match;
    // With two periods the first half's score already says it.
    const halfTime = game.presetSnapshot.periods > 2 && halfTimeScoreOf(match);
    return html`<table class="result">
            <tr>
                ${teamCell(game, 'home')}
                <td>
                    <p class="quiet">${endingLabel(game)}</p>
                    <p class="score">${scoreLabel(scoreOf(match))}</p>
                </td>
                ${teamCell(game, 'away')}
            </tr>
        </table>
        <p class="periods">
            ${periodScoresOf(match).map((score) => partScore(periodLabel(game, score.period), score))}
            ${halfTime && partScore('Half time', halfTime)}
        </p>`;
}
