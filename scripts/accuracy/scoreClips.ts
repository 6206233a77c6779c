import { beginPose } from '../../src/practice/moves';
import { trustedCorrection } from '../../src/practice/sight';
import type { Practice } from '../../src/practice/state';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { share, sum, tally } from './counting';
import type { Clip, Span } from './listSamples';
import { replay } from './replay';

/** The engine waits this long before it believes a change. */
const UNSCORED_LEAD_MS = 500;

export interface SeenClip extends Clip {
  frames: PoseFrame[];
}

export interface SpanScore {
  file: string;
  kind: 'in' | 'out' | 'fault';
  span: Span;
  fault?: string;
  labelledMs: number;
  creditedMs: number;
  /** The correction that the engine had ready for most of the span. */
  cue?: string;
}

/** `sides` holds a run of the engine for each side that the pose has. */
function scoreSpan([fromSec, toSec]: Span, frames: PoseFrame[], sides: Practice[][]) {
  const fromMs = fromSec * 1000 + UNSCORED_LEAD_MS;
  const toMs = toSec * 1000;
  const heldMs = (practice?: Practice) => practice?.attempt?.heldMs ?? 0;

  let labelledMs = 0;
  let creditedMs = 0;
  frames.forEach(({ timestampMs }, index) => {
    const beganMs = Math.max(fromMs, frames[index - 1]?.timestampMs ?? 0);
    const overlapMs = Math.max(0, Math.min(toMs, timestampMs) - beganMs);
    labelledMs += overlapMs;
    if (sides.some((run) => heldMs(run[index]) > heldMs(run[index - 1]))) {
      creditedMs += overlapMs;
    }
  });

  const precision = (run: Practice[]) =>
    sum(run.map(({ sight }) => sight.judgement?.precision ?? 0));
  const cues = sides
    .map((run) => run.filter(({ now }) => now >= fromMs && now <= toMs))
    .reduce((a, b) => (precision(b) > precision(a) ? b : a))
    .flatMap(({ sight }) => trustedCorrection(sight)?.text ?? []);
  return { labelledMs, creditedMs, cue: tally(cues)[0]?.[0] };
}

function scoreClip({ file, entry, frames, ...labels }: SeenClip): SpanScore[] {
  const sides = entry.sides.map((pose) => replay(pose, frames, beginPose));
  const score = (kind: SpanScore['kind'], span: Span, fault?: string) => ({
    file,
    kind,
    span,
    fault,
    ...scoreSpan(span, frames, sides),
  });
  return [
    ...labels.in.map((span) => score('in', span)),
    ...labels.out.map((span) => score('out', span)),
    ...labels.faults.map(({ span, fault }) => score('fault', span, fault)),
  ];
}

/** The share of each kind of labelled time that the timer counts, on either side. */
export function scoreClips(clips: SeenClip[]) {
  const spans = clips.flatMap(scoreClip);
  const credited = (kind: SpanScore['kind']) => {
    const ofKind = spans.filter((span) => span.kind === kind);
    return share(
      sum(ofKind.map(({ creditedMs }) => creditedMs)),
      sum(ofKind.map(({ labelledMs }) => labelledMs)),
    );
  };
  return {
    spans,
    inCredited: credited('in'),
    outCredited: credited('out'),
    faultCredited: credited('fault'),
  };
}
