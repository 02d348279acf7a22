import { z } from 'zod/v3';
import { epochMsSchema, idSchema } from '../input/schemas';

export const reviewStateSchema = z.object({
    questionId: idSchema,
    easeFactor: z.number().min(1.3),
    intervalDays: z.number().int().min(0),
    repetitions: z.number().int().min(0),
    dueAt: z.string().datetime({ offset: true }),
    /** 0 is Again, 1 Hard, 2 Good, 3 Easy. */
    lastGrade: z.number().int().min(0).max(3),
    updatedAt: epochMsSchema.default(0),
});

export type ReviewState = z.infer<typeof reviewStateSchema>;
