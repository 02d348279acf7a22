// Two rising notes, pitched high enough for a phone's speaker to carry in a hall and too bell-like to pass for a whistle.
import fs from 'node:fs';
import path from 'node:path';
import wavefile from 'wavefile';
import { ROOT } from '../lib/apps.mjs';

const SAMPLE_RATE = 22_050;
const SECONDS = 0.9;
const NOTES = [
    { hertz: 1318.5, startsAt: 0 },
    { hertz: 1760, startsAt: 0.2 },
];

function ring({ hertz, startsAt }, time) {
    const age = time - startsAt;
    if (age < 0) return 0;
    const phase = 2 * Math.PI * hertz * age;
    const attack = Math.min(1, age / 0.004);
    return attack * Math.exp(-4.5 * age) * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

const wave = Array.from({ length: SAMPLE_RATE * SECONDS }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const fadeOut = Math.min(1, (SECONDS - time) / 0.1);
    return fadeOut * NOTES.reduce((sum, note) => sum + ring(note, time), 0);
});

const gain = (0.95 * 32_767) / Math.max(...wave.map(Math.abs));
const file = new wavefile.WaveFile();
file.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    wave.map((sample) => Math.round(sample * gain))
);
fs.writeFileSync(path.join(ROOT, 'packages/device/assets/chime.wav'), file.toBuffer());
