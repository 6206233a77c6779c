import path from 'node:path';
import { percent, share, tally } from './counting';
import type { SpanScore } from './scoreClips';
import type { PoseScore } from './scorePhotos';

const WORST_COUNT = 8;

export function printTable(heading: string[], rows: string[][]): void {
  if (rows.length === 0) {
    return;
  }
  const table = [heading, ...rows];
  const width = (column: number) =>
    Math.max(...table.map((row) => row[column]?.length ?? 0));
  const lines = table.map((row) => row.map((cell, column) => cell.padEnd(width(column))));
  console.log(`\n${lines.map((cells) => cells.join('  ').trimEnd()).join('\n')}`);
}

const printWorst = (heading: string, texts: string[]) =>
  printTable(
    [heading, 'Photos'],
    tally(texts)
      .slice(0, WORST_COUNT)
      .map((row) => row.map(String)),
  );

export function printPoses(poses: PoseScore[]): void {
  printTable(
    ['Pose', 'Photos', 'Accepted', 'Wrongly accepted', 'Fails most'],
    poses
      .filter((pose) => pose.photoCount + pose.confusedWith.length > 0)
      .map((pose) => [
        pose.id,
        String(pose.photoCount),
        percent(pose.accepted),
        percent(pose.wronglyAccepted, 2),
        tally(pose.misses.map(({ reason }) => reason))[0]?.[0] ?? '',
      ]),
  );
  printWorst(
    'Worst confusions',
    poses.flatMap(({ id, confusedWith }) =>
      confusedWith.map((label) => `${label} taken for ${id}`),
    ),
  );
  printWorst(
    'Rules that fail most',
    poses.flatMap(({ id, misses }) => misses.map(({ reason }) => `${id}: ${reason}`)),
  );
}

export const printSpans = (spans: SpanScore[]): void =>
  printTable(
    ['Clip', 'Seconds', 'Credited', 'Label', 'Cue'],
    spans.map(({ file, span, kind, fault, cue, creditedMs, labelledMs }) => [
      path.basename(file),
      span.join('-'),
      percent(share(creditedMs, labelledMs)),
      fault ?? kind,
      fault ? (cue ?? 'none') : '',
    ]),
  );
