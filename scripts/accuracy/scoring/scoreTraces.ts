import type { TraceLabel } from '../labels';
import type { Run } from '../replay';
import { betterSide } from './betterSide';
import { counted, mean, shareOf, type Figure } from './counting';
import { mendingCueIds } from './mendingCues';

export interface CoachedTrace extends TraceLabel {
  runs: Run[];
}

/** The takes of one pose with one fault, or in good form. */
export interface KindScore {
  pose: string;
  fault: string | null;
  /** Takes in which the fault was named or, in good form, nothing was. */
  right: Figure;
  /** Each cue's id, once for every take in which it was spoken. */
  heard: string[];
}

/** Each kind of fault weighs the same, however many takes it has. */
export function scoreTraces(traces: CoachedTrace[]) {
  const takes = traces.map(({ pose, fault, runs }) => {
    const heard = [...new Set(betterSide(runs).cues.map(({ id }) => id))];
    const isRight =
      fault === null
        ? heard.length === 0
        : mendingCueIds(pose, fault).some((id) => heard.includes(id));
    return { kind: `${pose}: ${fault}`, pose, fault, heard, isRight };
  });
  const rightIn = (some: typeof takes) => shareOf(some, 'take', ({ isRight }) => isRight);

  const kinds = [...new Map(takes.map((take) => [take.kind, take])).values()].map(
    ({ kind, pose, fault }): KindScore => {
      const ofKind = takes.filter((take) => take.kind === kind);
      return {
        pose,
        fault,
        right: rightIn(ofKind),
        heard: ofKind.flatMap(({ heard }) => heard),
      };
    },
  );
  const named = kinds.flatMap(({ fault, right }) =>
    fault === null ? [] : (right.value ?? []),
  );
  const good = takes.filter(({ fault }) => fault === null);
  return {
    kinds,
    figures: {
      faultsNamed: {
        value: mean(named),
        basis: `${counted(takes.length - good.length, 'take')} of ${counted(named.length, 'fault')}`,
      },
      goodQuiet: rightIn(good),
    },
  };
}
