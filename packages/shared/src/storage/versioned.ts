import { z } from 'zod/v3';

export type Decoded<T> = { value: T; problem?: undefined } | { value?: undefined; problem: 'damaged' | 'newer' };
export type Decoder<T> = (text: string) => Decoded<T>;

/** How one kind of value is kept as text. */
export interface Format<T> {
    encode(value: T): string;
    decode: Decoder<T>;
}

const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

export const encodeVersioned = (version: number, data: unknown) => JSON.stringify({ version, data });

/** `read` validates, and throws at whatever it does not accept. */
export function versionedDecoder<T>(version: number, read: (data: unknown) => T): Decoder<T> {
    return (text) => {
        try {
            const stored = envelopeSchema.parse(JSON.parse(text));
            return stored.version > version ? { problem: 'newer' } : { value: read(stored.data) };
        } catch {
            return { problem: 'damaged' };
        }
    };
}

export const versionedFormat = <T>(version: number, schema: z.ZodType<T, z.ZodTypeDef, unknown>): Format<T> => ({
    encode: (value) => encodeVersioned(version, value),
    decode: versionedDecoder(version, (data) => schema.parse(data)),
});
