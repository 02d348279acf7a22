import { test as base, expect } from '@playwright/test';
import { Game } from './game';
import { Phone } from './phone';

interface Fixtures {
    /** Uncaught errors and requests to other origins. Any that is left at the end fails the test. */
    faults: string[];
    /** The app, freshly installed and open on Home. */
    phone: Phone;
    game: Game;
}

export const test = base.extend<Fixtures>({
    faults: [
        async ({ context, baseURL }, provide) => {
            const faults: string[] = [];
            context.on('weberror', (thrown) => faults.push(`Uncaught ${thrown.error().stack ?? thrown.error()}`));
            context.on('request', (request) => {
                const { origin, protocol } = new URL(request.url());
                if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request to ${request.url()}`);
            });
            await provide(faults);
            expect(faults).toEqual([]);
        },
        { auto: true },
    ],
    phone: async ({ context }, provide) => {
        // A tap on a missing control should fail by its name, long before the test's own time is up.
        context.setDefaultTimeout(10_000);
        context.setDefaultNavigationTimeout(30_000);
        const phone = new Phone(context);
        await phone.switchOn();
        await phone.open();
        await provide(phone);
    },
    game: ({ phone }, provide) => provide(new Game(phone)),
});

export { expect };
