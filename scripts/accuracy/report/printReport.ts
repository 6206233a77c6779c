import path from 'node:path';
import type { Scores } from '../scoring';
import { percent, share, tally, type Figure } from '../scoring/counting';
import { mendingCueIds } from '../scoring/mendingCues';
import type { SpanScore } from '../scoring/scoreClips';
import { wrongPasses, type JudgedPhoto, type PoseScore } from '../scoring/scorePhotos';
import type { KindScore } from '../scoring/scoreTraces';
import { printTable } from './printTable';

const CONFUSIONS_SHOWN = 12;
const CUES_SHOWN = 4;

const commonest = (texts: string[]) =>
  tally(texts)
    .slice(0, CUES_SHOWN)
    .map(([text, count]) => `${text} ×${count}`)
    .join(', ');

const printPoses = (poses: PoseScore[]) =>
  printTable(
    ['Pose', 'Photos', 'Accepted', 'Full form', 'Tipped', 'Commonest tip', 'Misses'],
    poses.map((pose) => [
      pose.id,
      String(pose.photoCount),
      percent(pose.accepted),
      percent(pose.fullForm),
      percent(pose.tipped),
      tally(pose.tips)[0]?.[0] ?? '',
      commonest(pose.misses.map(({ reason }) => reason)),
    ]),
  );

function printConfusions(photos: JudgedPhoto[]): void {
  const confusions = photos.flatMap((photo) =>
    wrongPasses(photo).map(({ id, form }) => `${photo.label} taken for ${form} ${id}`),
  );
  printTable(
    ['Worst confusions', 'Photos'],
    tally(confusions)
      .slice(0, CONFUSIONS_SHOWN)
      .map((row) => row.map(String)),
  );
}

const printSpans = (spans: SpanScore[]) =>
  printTable(
    ['Clip', 'Seconds', 'Credited', 'Label', 'Said'],
    spans.map(({ file, span, kind, fault, cues, creditedMs, labelledMs }) => [
      path.basename(file),
      span.join('-'),
      percent(share(creditedMs, labelledMs)),
      fault ?? kind,
      cues.map(({ text }) => text).join('; '),
    ]),
  );

function printKinds(kinds: KindScore[]): void {
  printTable(
    ['Traces', 'Fault', 'Coached rightly', 'Said'],
    kinds.map(({ pose, fault, right, heard }) => [
      pose,
      fault ?? 'none',
      right.basis,
      commonest(heard),
    ]),
  );
  for (const { pose, fault } of kinds) {
    if (fault !== null && mendingCueIds(pose, fault).length === 0) {
      console.warn(
        `mendingCues.ts lacks "${fault}" in ${pose}, so it counts as never named`,
      );
    }
  }
}

export function printReport(
  { poses, spans, kinds, figures }: Scores,
  photos: JudgedPhoto[],
) {
  printPoses(poses);
  printConfusions(photos);
  printSpans(spans);
  printKinds(kinds);
  printTable(
    ['Figure', 'Result', 'Rests on'],
    Object.entries(figures).flatMap(([group, ofGroup]) =>
      Object.entries<Figure>(ofGroup)
        .filter(([, { value }]) => value !== null)
        .map(([name, { value, basis }]) => [
          `${group}.${name}`,
          percent(value, 2),
          basis,
        ]),
    ),
  );
}
