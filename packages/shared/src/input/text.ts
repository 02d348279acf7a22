import { z } from 'zod/v3';
import type { Typed } from './typed';

export const NAME_LENGTH = 40;
export const PLACE_LENGTH = 80;

// Code points, so that an emoji or a rare script does not count double.
const lengthOf = (text: string) => [...text].length;

export const textUpTo = (max: number) => z.string().refine((text) => lengthOf(text) <= max, `At most ${max} characters`);
export const nameSchema = textUpTo(NAME_LENGTH).refine((name) => name.length > 0, 'A name is required');

const tidy = (text: string) =>
    text
        .normalize('NFC')
        .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
        .trim();

export function readName(typed: string): Typed<string> {
    const value = tidy(typed);
    if (value === '') return { error: `Enter a name of 1–${NAME_LENGTH} characters` };
    if (lengthOf(value) > NAME_LENGTH) return { error: `Use 1–${NAME_LENGTH} characters; this has ${lengthOf(value)}` };
    return { value };
}

export function readOptionalText(typed: string, max: number): Typed<string | undefined> {
    const value = tidy(typed);
    if (lengthOf(value) > max) return { error: `Use at most ${max} characters; this has ${lengthOf(value)}` };
    return { value: value || undefined };
}
