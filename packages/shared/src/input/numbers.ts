import type { Typed } from './typed';

/** Arabic, Persian, Devanagari, Bengali and Thai. Full-width digits become plain by normalising. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function plainDigit(digit: string): string {
    const value = ZEROS.map((zero) => digit.charCodeAt(0) - zero).find((offset) => offset >= 0 && offset <= 9);
    return String(value ?? digit);
}

/** Many keyboards type their own digits and separators, and right-to-left ones add invisible marks. */
const plainDigits = (typed: string) =>
    typed
        .normalize('NFKC')
        .replace(/\p{Nd}/gu, plainDigit)
        .replace(/\p{Cf}/gu, '')
        .replace(/\u066b/g, '.')
        .trim();

export function readWholeNumber(typed: string): number | undefined {
    const digits = plainDigits(typed);
    return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/** A length typed in minutes (`30`, `7.5`, `7,5` or `7:30`), in seconds. */
export function readMinutes(typed: string): Typed<number> {
    const text = plainDigits(typed).replace(/\s*min\w*\.?$/i, '');
    const clock = /^(\d+):([0-5]\d)$/.exec(text);
    if (clock) return { value: Number(clock[1]) * 60 + Number(clock[2]) };
    const decimal = /^(\d+)(?:[.,](\d*))?$/.exec(text);
    if (!decimal) return { error: 'Type minutes, such as 30, 7.5 or 7:30' };
    const [, whole, fraction = ''] = decimal;
    // Quarters are how people write decimal minutes; 7.30 is as likely to mean seven and a half.
    if (/^[0-5]\d$/.test(fraction) && Number(fraction) % 25 !== 0) {
        return { error: `${text} could be decimal minutes or seconds: type ${whole}:${fraction} for minutes and seconds` };
    }
    return { value: Math.round(Number(`${whole}.${fraction}`) * 60) };
}

/** A clock reading (`41:10`, `41.10`, `41,10`, `41 10` or `4110`), in milliseconds. */
export function readClock(typed: string): Typed<number> {
    const text = plainDigits(typed);
    if (/^\d{1,2}$/.test(text)) return { error: `${text} could be minutes or seconds: type both, such as ${text}:00` };
    const parts = /^(\d{1,3})(?:\s*[:.,;'’]\s*|\s+)?(\d\d)$/.exec(text);
    if (!parts) return { error: 'Type minutes and two digits of seconds, such as 41:10' };
    if (Number(parts[2]) > 59) return { error: 'Seconds go from 00 to 59' };
    return { value: (Number(parts[1]) * 60 + Number(parts[2])) * 1000 };
}
