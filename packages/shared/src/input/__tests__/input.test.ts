import { readClock, readMinutes, readName, readOptionalText, readWholeNumber } from '../..';

test.each([
    '41:10',
    '41.10',
    '41,10',
    '41 10',
    '4110',
    ' 41 : 10 ',
    "41'10",
    '041:10',
    '４１：１０',
    '٤١:١٠',
    '۴۱۱۰',
    '४१:१०',
    '\u200f41:10',
])('%j is the clock reading 41:10', (typed) => expect(readClock(typed)).toEqual({ value: 2_470_000 }));

test.each([
    ['41', /minutes or seconds/],
    ['41:1', /two digits/],
    ['41:60', /00 to 59/],
    ['', /such as 41:10/],
    ['-1:00', /such as 41:10/],
    ['1:02:03', /such as 41:10/],
])('the clock reading %j is refused with its cause', (typed, cause) => expect(readClock(typed).error).toMatch(cause));

test.each([
    ['30', 1800],
    [' 30 min ', 1800],
    ['30 Minutes', 1800],
    ['30.00', 1800],
    ['7.5', 450],
    ['7,5', 450],
    ['7:30', 450],
    ['7.25', 435],
    ['٧٫٥', 450],
])('a period of %j lasts %i s', (typed, value) => expect(readMinutes(typed)).toEqual({ value }));

test.each([
    ['7.30', /type 7:30/],
    ['2x30', /Type minutes/],
    ['-5', /Type minutes/],
    ['', /Type minutes/],
])('a period of %j is refused with its cause', (typed, cause) => expect(readMinutes(typed).error).toMatch(cause));

test('a whole number may have spaces, a leading zero or the digits of another script, and nothing else', () => {
    expect([' 7 ', '07', '７', '٧', '७', '৭', '๗'].map(readWholeNumber)).toEqual(Array(7).fill(7));
    expect(['', '7.5', '-7', '1e1', '0x7', 'seven'].map(readWholeNumber)).toEqual(Array(6).fill(undefined));
});

test.each([
    ['  SG  Nord\n', 'SG Nord'],
    ['Gyo\u030br', 'Győr'],
    ['الأهلي', 'الأهلي'],
    ['<b>A & B</b>', '<b>A & B</b>'],
    ['🤾'.repeat(40), '🤾'.repeat(40)],
])('the name %j is kept as %j', (typed, value) => expect(readName(typed)).toEqual({ value }));

test.each(['', '   ', '\u200b', 'x'.repeat(41)])('the name %j is refused with the range', (typed) => {
    expect(readName(typed).error).toContain('1–40');
});

test('optional text may be blank but not too long', () => {
    expect([readOptionalText(' ', 5), readOptionalText('Hall 12', 5)]).toEqual([
        {},
        { error: 'Use at most 5 characters; this has 7' },
    ]);
});
