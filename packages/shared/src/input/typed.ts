/** What a typed field yields: its clean value, or a message to show beside it. */
export type Typed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** What a form yields: its clean value, or a message for each field that is wrong. */
export type Submitted<T, Field extends string> =
    { value: T; errors?: undefined } | { value?: undefined; errors: Partial<Record<Field, string>> };

/** The clean values of all fields, or the messages of those that are wrong. */
export function submit<T extends object>(fields: { [K in keyof T]: Typed<T[K]> }): Submitted<T, keyof T & string> {
    const results = Object.entries<Typed<unknown>>(fields);
    const wrong = results.filter(([, result]) => result.error !== undefined);
    if (wrong.length > 0) {
        const errors = Object.fromEntries(wrong.map(([field, result]) => [field, result.error]));
        return { errors: errors as Partial<Record<keyof T & string, string>> };
    }
    return { value: Object.fromEntries(results.map(([field, result]) => [field, result.value])) as T };
}
