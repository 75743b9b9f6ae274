// Makes assets/sounds/. An engine's noise lies mostly under 1 kHz, while a phone's speaker and the
// ear both do best from 2 to 3 kHz. The lower tone is for ears that noise has dulled up there.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SAMPLES_PER_SECOND = 11_025;
const PEAK = 0.97 * 0x7fff;
/** A tone fades in and out over this long, or it would click. */
const FADE_MS = 4;

type Tone = { hertz: number; ms: number };

const rest = (ms: number): Tone => ({ hertz: 0, ms });
const HIGH = { hertz: 2800, ms: 125 };
const LOW = { hertz: 1750, ms: 125 };

const SOUNDS: Record<string, Tone[]> = {
  // A warble, which no reversing beeper makes. The app loops it, and iOS plays it once for a notification.
  alarm: [1, 2].flatMap(() => [HIGH, LOW, HIGH, LOW, HIGH, LOW, rest(250)]),
  cue: [{ hertz: 2350, ms: 140 }, rest(40), { hertz: 1750, ms: 220 }],
};

const samplesIn = (ms: number) => Math.round((ms * SAMPLES_PER_SECOND) / 1000);

function samplesOf({ hertz, ms }: Tone): number[] {
  const length = samplesIn(ms);
  return Array.from({ length }, (_, index) => {
    const fade = Math.min(1, Math.min(index, length - 1 - index) / samplesIn(FADE_MS));
    return PEAK * fade * Math.sin((2 * Math.PI * hertz * index) / SAMPLES_PER_SECOND);
  });
}

/** Uncompressed 16-bit mono, which both systems accept as a notification's sound. */
function wavFile(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Bytes in this chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  file.writeUInt32LE(SAMPLES_PER_SECOND * 2, 28); // Bytes a second
  file.writeUInt16LE(2, 32); // Bytes a sample
  file.writeUInt16LE(16, 34); // Bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample), 44 + index * 2));
  return file;
}

const folder = join(__dirname, '../../assets/sounds');
mkdirSync(folder, { recursive: true });
for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(join(folder, `${name}.wav`), wavFile(tones.flatMap(samplesOf)));
}
