// Synthesizes the app's sounds as 16-bit mono WAV files.
import { mkdirSync, writeFileSync } from 'node:fs';
import type { SoundName } from '../lib/feedback/feedback-service';

const SAMPLE_RATE = 22_050;
const FADE_SECONDS = 0.005;
const WAV_HEADER_BYTES = 44;

interface Tone {
  frequencies: number[];
  seconds: number;
  /** The exponential decay rate per second; 0 sustains the tone. */
  decay: number;
}

const SOUNDS: Record<SoundName, Tone[]> = {
  snap: [
    { frequencies: [620, 1240], seconds: 0.025, decay: 90 },
    { frequencies: [980, 1960], seconds: 0.07, decay: 70 },
  ],
  scan: [
    { frequencies: [784], seconds: 0.08, decay: 12 },
    { frequencies: [1175], seconds: 0.22, decay: 16 },
  ],
  remove: [
    { frequencies: [520], seconds: 0.05, decay: 25 },
    { frequencies: [350], seconds: 0.1, decay: 35 },
  ],
  error: [
    { frequencies: [330, 660], seconds: 0.13, decay: 10 },
    { frequencies: [262, 524], seconds: 0.26, decay: 12 },
  ],
  done: [
    { frequencies: [523], seconds: 0.1, decay: 8 },
    { frequencies: [659], seconds: 0.1, decay: 8 },
    { frequencies: [784], seconds: 0.1, decay: 8 },
    { frequencies: [784, 1047], seconds: 0.5, decay: 7 },
  ],
  horn: [{ frequencies: [311, 392, 622, 784], seconds: 0.6, decay: 0 }],
  beep: [{ frequencies: [1320], seconds: 0.2, decay: 0 }],
};

function synthesizeTone({ frequencies, seconds, decay }: Tone): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const fade = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    const sum = frequencies.reduce(
      (total, hertz) => total + Math.sin(2 * Math.PI * hertz * time),
      0,
    );
    return (0.5 * fade * Math.exp(-decay * time) * sum) / frequencies.length;
  });
}

function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes per second
  wav.writeUInt16LE(2, 32); // bytes per frame
  wav.writeUInt16LE(16, 34); // bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * 2);
  });
  return wav;
}

mkdirSync('assets/sounds', { recursive: true });
for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(tones.flatMap(synthesizeTone)));
}
