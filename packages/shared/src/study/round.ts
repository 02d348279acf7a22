import type { Question } from './question';
import type { ReviewState } from './reviewState';

export const ROUND_SIZE = 20;

export interface StudyPlan {
    open: Question[];
    locked: Question[];
    /** Answered before and due again, longest overdue first. */
    due: Question[];
    unseen: Question[];
    /** When the next of the others falls due. */
    nextDueAt?: number;
}

export function studyPlan(bank: Question[], reviews: Record<string, ReviewState>, wholeBank: boolean, now: number): StudyPlan {
    const isOpen = (question: Question) => wholeBank || question.freeTier;
    const open = bank.filter(isOpen);
    const seen = open
        .flatMap((question) => {
            const review = reviews[question.id];
            return review ? [{ question, at: Date.parse(review.dueAt) }] : [];
        })
        .sort((a, b) => a.at - b.at);
    return {
        open,
        locked: bank.filter((question) => !isOpen(question)),
        due: seen.filter(({ at }) => at <= now).map(({ question }) => question),
        unseen: open.filter(({ id }) => !reviews[id]),
        nextDueAt: seen.find(({ at }) => at > now)?.at,
    };
}

const shuffled = <T>(items: T[], random: () => number) =>
    items
        .map((item) => ({ item, place: random() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item);

function withOptionsShuffled(question: Question, random: () => number): Question {
    const order = shuffled([...question.options.entries()], random);
    return {
        ...question,
        options: order.map(([, option]) => option),
        correctIndex: order.findIndex(([index]) => index === question.correctIndex),
    };
}

/** Due cards first, then new ones from all over the rules. */
export const dealRound = ({ due, unseen }: StudyPlan, random: () => number) =>
    [...due, ...shuffled(unseen, random)].slice(0, ROUND_SIZE).map((question) => withOptionsShuffled(question, random));
