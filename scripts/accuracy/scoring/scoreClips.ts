import type { ClipLabel, Span } from '../labels';
import type { Run } from '../replay';
import { betterSide, type Stretch } from './betterSide';
import { counted, share, sum, type Figure } from './counting';

/** The engine waits this long before it believes a change. */
const UNSCORED_LEAD_MS = 500;

export interface CoachedClip extends ClipLabel {
  runs: Run[];
}

export interface SpanScore extends Stretch {
  file: string;
  pose: string;
  kind: 'in' | 'out' | 'fault';
  span: Span;
  fault?: string;
}

function scoreClip({ file, pose, runs, ...labels }: CoachedClip): SpanScore[] {
  const score = (kind: SpanScore['kind'], span: Span, fault?: string) => ({
    file,
    pose,
    kind,
    span,
    fault,
    ...betterSide(runs, span[0] * 1000 + UNSCORED_LEAD_MS, span[1] * 1000),
  });
  return [
    ...labels.in.map((span) => score('in', span)),
    ...labels.out.map((span) => score('out', span)),
    ...labels.faults.map(({ span, fault }) => score('fault', span, fault)),
  ];
}

/** The share of each kind of labelled time that the timer counts. */
export function scoreClips(clips: CoachedClip[]) {
  const spans = clips.flatMap(scoreClip);
  const credited = (kind: SpanScore['kind']): Figure => {
    const ofKind = spans.filter((span) => span.kind === kind);
    const labelledMs = sum(ofKind.map((span) => span.labelledMs));
    const poses = new Set(ofKind.map(({ pose }) => pose));
    return {
      value: share(sum(ofKind.map((span) => span.creditedMs)), labelledMs),
      basis: `${(labelledMs / 1000).toFixed(1)} s of ${counted(poses.size, 'pose')}`,
    };
  };
  return {
    spans,
    figures: {
      inCredited: credited('in'),
      outCredited: credited('out'),
      faultCredited: credited('fault'),
    },
  };
}
