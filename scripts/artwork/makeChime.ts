const SAMPLES_PER_SEC = 16_000;
/** iOS silences the chime when "Release" has been said, so it fades before that. */
const LENGTH_SEC = 0.8;
const ATTACK_SEC = 0.008;
const PITCH_HZ = 784;

/** A small bell: the overtones are quieter and die sooner. */
const PARTIALS = [
  { ratio: 1, level: 0.5, decayPerSec: 3.5 },
  { ratio: 2, level: 0.14, decayPerSec: 6 },
  { ratio: 2.76, level: 0.06, decayPerSec: 11 },
];

function levelAt(sec: number): number {
  const envelope = Math.min(sec / ATTACK_SEC, 1 - (sec / LENGTH_SEC) ** 2);
  return PARTIALS.reduce((sum, { ratio, level, decayPerSec }) => {
    const wave = Math.sin(2 * Math.PI * PITCH_HZ * ratio * sec);
    return sum + envelope * level * Math.exp(-decayPerSec * sec) * wave;
  }, 0);
}

/** A mono, 16-bit WAV file. */
export function makeChime(): Buffer {
  const samples = Int16Array.from(
    { length: SAMPLES_PER_SEC * LENGTH_SEC },
    (_, index) => levelAt(index / SAMPLES_PER_SEC) * 0x7fff,
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // bytes of format that follow
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLES_PER_SEC, 24);
  header.writeUInt32LE(SAMPLES_PER_SEC * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
