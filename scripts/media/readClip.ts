import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { rgbaPixels } from '../../dev/litert/rgbaPixels';
import type { Pixels } from '../../src/vision/pixels';

/** The most that the app ever infers. */
const FRAMES_PER_SEC = 15;

export interface ClipFrame {
  pixels: Pixels;
  timestampMs: number;
}

const decoding = (file: string) => ['-nostdin', '-v', 'error', '-i', file];

/** Runs ffmpeg on a clip to the end, and says plainly why if it can't. */
export const runFfmpeg = (file: string, output: string[]) =>
  promisify(execFile)('ffmpeg', [...decoding(file), ...output], {
    maxBuffer: Infinity,
  }).catch((error) => {
    throw new Error(
      error.code === 'ENOENT'
        ? 'Reading clips needs ffmpeg. Install it and put it on your PATH.'
        : `ffmpeg can't read ${file}: ${error.stderr.trim()}`,
    );
  });

/** Read from the first decoded frame, so that a clip's rotation is allowed for. */
async function frameSize(file: string) {
  const firstFrame = ['-frames:v', '1', '-c:v', 'pbm', '-f', 'image2pipe', '-'];
  const { stdout } = await runFfmpeg(file, firstFrame);
  const [, width, height] = stdout.split(/\s/, 3);
  return { width: Number(width), height: Number(height) };
}

/** A clip's frames in order, at the app's full rate. Each has its own buffer. */
export async function* readClip(file: string): AsyncGenerator<ClipFrame> {
  const { width, height } = await frameSize(file);
  const frameBytes = width * height * 4;
  const rawFrames = [
    '-vf',
    `fps=${FRAMES_PER_SEC}`,
    '-pix_fmt',
    'rgba',
    '-f',
    'rawvideo',
  ];
  const ffmpeg = spawn('ffmpeg', [...decoding(file), ...rawFrames, '-'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exited = once(ffmpeg, 'exit');

  let data = Buffer.alloc(frameBytes);
  let filled = 0;
  let count = 0;
  // Leaving this loop early closes the pipe, which ends ffmpeg.
  for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
    for (let read = 0; read < chunk.length;) {
      const copied = chunk.copy(data, filled, read);
      read += copied;
      filled += copied;
      if (filled === frameBytes) {
        const timestampMs = (count++ * 1000) / FRAMES_PER_SEC;
        yield { pixels: rgbaPixels({ data, width, height }), timestampMs };
        data = Buffer.alloc(frameBytes);
        filled = 0;
      }
    }
  }
  const [exitCode] = await exited;
  if (exitCode !== 0) {
    throw new Error(`ffmpeg stopped after ${count} frames of ${file}`);
  }
}
