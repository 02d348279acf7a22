import { z } from 'zod/v3';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const epochMsSchema = z.number().int().min(0).max(8e15);

/** Another program may write an absent value as null. */
export const absentOr = <Schema extends z.ZodTypeAny>(schema: Schema) =>
    schema
        .nullable()
        .transform((value): z.output<Schema> | undefined => value ?? undefined)
        .optional();
