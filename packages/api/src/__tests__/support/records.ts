import { createMatch, SENIOR_PRESET, sharedSettingsSchema } from '@handball/shared';
import { randomUUID } from 'node:crypto';

const SETUP = { homeName: 'Lions', awayName: 'Tigers', homeColor: '#ffffff', awayColor: '#000000', presetSnapshot: SENIOR_PRESET };
const recordOf = (kind, id, data) => ({ kind, id, updatedAt: data.updatedAt, deleted: data.deleted ?? false, data });

export const newReceipt = () => `local-${randomUUID()}`;

export function game(id, updatedAt = 1000, changes = {}) {
    const created = createMatch(SETUP, true, { now: 1000, device: 'phone', newId: () => id }).game;
    return recordOf('game', id, { ...created, updatedAt, ...changes });
}

export const deletedGame = (id, updatedAt) => ({ kind: 'game', id, updatedAt, deleted: true, data: null });

export function goal(id, updatedAt = 1000, changes = {}) {
    const facts = { type: 'goal', team: 'home', period: 1, gameTimeMs: 0, createdAt: 1000, deviceOrigin: 'phone', deleted: false };
    return recordOf('event', id, { id, gameId: 'g', ...facts, updatedAt, ...changes });
}

export function settings(updatedAt, changes = {}) {
    const changedAt = Object.fromEntries(Object.keys(changes).map((field) => [field, updatedAt]));
    return recordOf('settings', 'settings', sharedSettingsSchema.parse({ ...changes, changedAt, updatedAt }));
}

export function review(questionId, updatedAt, changes = {}) {
    const state = { easeFactor: 2.5, intervalDays: 1, repetitions: 1, dueAt: '2027-01-10T10:00:00.000Z', lastGrade: 2 };
    return recordOf('review', questionId, { questionId, ...state, updatedAt, ...changes });
}

export const goals = (count, prefix = 'e') => Array.from({ length: count }, (_, index) => goal(`${prefix}${index}`));

/** One device, which remembers its cursor. */
export async function deviceOn(api, receipt, deviceId = randomUUID()) {
    const token = await api.requestToken(receipt, deviceId);
    const device = {
        token,
        cursor: 0,
        push: (...records) => api.push(token, records),
        async pull() {
            const pulled = [];
            for (let more = true; more;) {
                const page = await api.pull(token, device.cursor);
                pulled.push(...page.records);
                ({ cursor: device.cursor, more } = page);
            }
            return pulled;
        },
    };
    return device;
}
