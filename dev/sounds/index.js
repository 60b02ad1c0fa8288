// Writes the app's four scan sounds: node dev/sounds/index.js
import { writeFile } from 'node:fs/promises';

const SAMPLE_RATE = 22_050;
const FADE_SAMPLES = 90;

// Strengths of the first harmonics. A phone's speaker barely plays low notes, so the buzz lives in its overtones.
const CLEAR = [1, 0.15];
const REEDY = [1, 0, 0.4, 0, 0.2];
const BUZZ = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3];

/** Notes are [hertz, milliseconds]. The sounds differ in rhythm as well as pitch, to carry over an engine. */
const SOUNDS = {
    counted: { timbre: CLEAR, notes: [[2093, 70]] },
    complete: {
        timbre: CLEAR,
        notes: [
            [1568, 60],
            [2093, 60],
            [3136, 130],
        ],
    },
    over: {
        timbre: REEDY,
        notes: [
            [1319, 100],
            [0, 30],
            [880, 170],
        ],
    },
    error: {
        timbre: BUZZ,
        notes: [
            [233, 150],
            [0, 50],
            [233, 230],
        ],
    },
};

function note([hertz, milliseconds], timbre) {
    const length = Math.round((SAMPLE_RATE * milliseconds) / 1000);
    return Array.from({ length }, (_, at) => {
        const phase = (2 * Math.PI * hertz * at) / SAMPLE_RATE;
        const wave = timbre.reduce(
            (sum, strength, harmonic) => sum + strength * Math.sin(phase * (harmonic + 1)),
            0,
        );
        return wave * Math.min(1, at / FADE_SAMPLES, (length - at) / (3 * FADE_SAMPLES));
    });
}

/** A mono 16-bit WAV file, just under full loudness. */
function wav(samples) {
    const file = Buffer.alloc(44 + samples.length * 2);
    file.write('RIFF');
    file.writeUInt32LE(file.length - 8, 4);
    file.write('WAVEfmt ', 8);
    file.writeUInt32LE(16, 16);
    file.writeUInt16LE(1, 20);
    file.writeUInt16LE(1, 22);
    file.writeUInt32LE(SAMPLE_RATE, 24);
    file.writeUInt32LE(SAMPLE_RATE * 2, 28);
    file.writeUInt16LE(2, 32);
    file.writeUInt16LE(16, 34);
    file.write('data', 36);
    file.writeUInt32LE(samples.length * 2, 40);
    const gain = 30_000 / Math.max(...samples.map(Math.abs));
    samples.forEach((sample, at) => file.writeInt16LE(Math.round(sample * gain), 44 + at * 2));
    return file;
}

for (const [name, { timbre, notes }] of Object.entries(SOUNDS)) {
    const samples = notes.flatMap((pitch) => note(pitch, timbre));
    await writeFile(new URL(`../../app/assets/sounds/${name}.wav`, import.meta.url), wav(samples));
}
