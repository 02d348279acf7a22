import { pastGames } from '../bench/support/inventedGames';
import { MAX_SIGNATURE_LENGTH, timelineOf, type Match } from '../packages/shared/src';
import type { Phone } from './support/phone';
import { buy } from './support/purchase';
import { brightnessAt, draw, pdfOf, sign, watchPrinter } from './support/report';
import { reopenWith } from './support/stored';
import { expect, test } from './support/test';

const [USUAL] = pastGames(1);
const PAID = { isPaid: true };

async function openSummary(phone: Phone, match: Match, settings) {
    const printed = await watchPrinter(phone);
    await reopenWith(phone, [match], settings, `/game/${match.game.id}/summary`);
    return printed;
}

async function printedPdf(phone: Phone, printed: string[]) {
    await expect.poll(() => printed.length).toBe(1);
    return pdfOf(phone, printed[0], test.info().outputPath('report.pdf'));
}

async function signAndExport(phone: Phone) {
    await phone.tap('export-pdf', 'confirm');
    await sign(phone);
    await phone.tap('export-pdf');
}

test.describe('in the dark theme', () => {
    test.use({ colorScheme: 'dark' });

    test('check 8: the PDF holds the teams, the score, the events and the signature, made offline', async ({ phone, game }) => {
        const printed = await watchPrinter(phone);
        await phone.goOffline();
        await reopenWith(phone, [], { refereeName: 'Referee One' }, '/');
        await buy(phone);
        await phone.tap('tab-settings', 'open-signature');
        await sign(phone);
        await expect(phone.get('saved-signature')).toBeVisible();

        await phone.reopen();
        await game.throwOff();
        await game.playTo('5:00');
        await phone.tap('goal-home');
        await game.suspend('away', 4);
        await game.playTo('20:00');
        await phone.tap('timeout-home');
        await game.start();
        await game.playToSecondHalf();
        await game.playTo('40:00');
        await phone.tap('goal-away', 'goal-home');
        await game.disqualify('home', 9);
        await game.endPeriodAt('60:00');
        await game.finish();
        await phone.tap('export-pdf');

        const { text, signature, size } = await printedPdf(phone, printed);
        for (const part of [
            'Lions',
            'Otters',
            'Final score 2 : 1',
            '1st half 1 : 0 2nd half 1 : 1',
            'Team time-outs 20:00 None',
            '5:00 1 : 0 Lions Goal',
            '5:00 Otters #4 1st suspension',
            '40:00 Lions #9 red card — disqualification',
            'Referee: Referee One',
            'unofficial',
        ]) {
            expect(text).toContain(part);
        }
        expect(text).not.toContain('Export PDF');
        expect(Math.abs(size.width - 595) + Math.abs(size.height - 842)).toBeLessThan(2);
        expect(brightnessAt(signature, 0.15, 0.45)).toBeLessThan(60);
        expect(brightnessAt(signature, 0.75, 0.8)).toBeLessThan(60);
        expect(brightnessAt(signature, 0.75, 0.3)).toBe(255);
    });
});

test('without a signature, export offers to sign and comes back; a usual match fits two pages', async ({ phone }) => {
    const printed = await openSummary(phone, USUAL, PAID);
    await signAndExport(phone);
    const { pages, text, signature } = await printedPdf(phone, printed);
    expect(timelineOf(USUAL).length).toBeGreaterThan(60);
    expect(pages).toBeLessThanOrEqual(2);
    expect(text.match(/\bGoal\b/g)).toHaveLength(USUAL.game.homeGoals + USUAL.game.awayGoals);
    expect(text).toContain('Competition Regional league Venue Town sports hall');
    expect(signature).toBeDefined();
});

test('a report can go out unsigned', async ({ phone }) => {
    const printed = await openSummary(phone, USUAL, PAID);
    await phone.tap('export-pdf', 'cancel');
    const { text, signature } = await printedPdf(phone, printed);
    expect(text).toContain('Referee');
    expect(signature).toBeUndefined();
});

test('names print as typed, and the longest still fit two pages', async ({ phone }) => {
    const names = {
        homeName: 'نادي الأهلي 1907',
        awayName: `<b>"Wölfe"</b> & O'Neil 🦁 Спартак Москва`,
        competition: '<script>document.body.remove()</script> &amp; <img src=x> Кубок области, финал',
        venue: 'W'.repeat(80),
    };
    const refereeName = '</table><!-- حكم 🤾';
    const printed = await openSummary(phone, { ...USUAL, game: { ...USUAL.game, ...names } }, { ...PAID, refereeName });
    await signAndExport(phone);
    const pdf = await printedPdf(phone, printed);
    expect(pdf.names).toEqual(expect.arrayContaining([...Object.values(names), refereeName]));
    for (const part of [`<b>"Wölfe"</b> & O'Neil`, '🦁', 'Спартак Москва', names.competition, '</table><!--']) {
        expect(pdf.text).toContain(part);
    }
    // A PDF keeps Arabic as shaped glyphs, in the order in which they are drawn.
    expect([...pdf.text.normalize('NFKC')]).toEqual(expect.arrayContaining([...'نادي']));
    expect(pdf.text).toContain(`Final score ${USUAL.game.homeGoals} : ${USUAL.game.awayGoals}`);
    expect(pdf.pages).toBeLessThanOrEqual(2);
});

test('a failure to print is reported, and export can be tried again', async ({ phone }) => {
    await phone.context.addInitScript(() => {
        window.print = () => {
            throw new Error('No printing here');
        };
    });
    await reopenWith(phone, [USUAL], PAID, `/game/${USUAL.game.id}/summary`);
    await phone.tap('export-pdf', 'cancel');
    await expect(phone.get('notice')).toContainText('Report could not be created');
    await expect(phone.get('export-pdf')).toBeEnabled();
});

test('on the free tier export leads to Upgrade and prints nothing', async ({ phone }) => {
    const printed = await openSummary(phone, USUAL, {});
    await phone.tap('export-pdf');
    await expect(phone.get('upgrade-screen')).toBeVisible();
    expect(printed).toEqual([]);
});

test('an empty pad, a touch and a cleared pad are not saved', async ({ phone }) => {
    await phone.tap('tab-settings', 'open-signature');
    for (const prepare of [
        () => expect(phone.get('signature-pad')).toBeVisible(),
        () => draw(phone, [0.5, 0.5]),
        () => draw(phone, [0.1, 0.5], [0.9, 0.5]).then(() => phone.tap('signature-clear')),
    ]) {
        await prepare();
        await expect(phone.get('signature-error')).toHaveCount(0);
        await phone.tap('signature-save');
        await expect(phone.get('signature-error')).toContainText('Sign in the white field');
    }
    await phone.reopen({ path: '/settings' });
    await expect(phone.get('open-signature')).toContainText('Add signature');
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true, deviceScaleFactor: 3 });

    test('a finger’s scribble over the whole pad fits the limit, is kept, and can be removed', async ({ phone }) => {
        await phone.reopen({ path: '/signature' });
        const { x, y, width, height } = (await phone.get('signature-pad').boundingBox())!;
        const screen = await phone.context.newCDPSession(phone.page);
        for (let step = 0; step < 120; step++) {
            const touchPoints = [
                { x: x + (width * (1 + Math.sin(step * 1.7))) / 2, y: y + (height * (1 + Math.sin(step * 2.3))) / 2 },
            ];
            await screen.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
        }
        // A finger that leaves at speed starts a fling, and Chromium spends the next tap on stopping it.
        await phone.page.waitForTimeout(300);
        await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await phone.get('signature-save').tap();
        await expect(phone.get('saved-signature')).toBeVisible();
        const { length } = await phone.page.evaluate(() => JSON.parse(localStorage['handball/settings']).data.signaturePng);
        expect(length).toBeGreaterThan(30_000);
        expect(length).toBeLessThan(MAX_SIGNATURE_LENGTH);

        await phone.reopen({ path: '/settings' });
        await phone.tap('remove-signature', 'confirm');
        await phone.reopen({ path: '/settings' });
        await expect(phone.get('open-signature')).toContainText('Add signature');
    });
});
