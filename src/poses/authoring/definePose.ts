import { KEYPOINT_NAMES, type KeypointName } from '../../vision/poseFrame';
import type { PointName } from '../body/body';
import { distinct, wordingsOf, type PoseCue } from '../cues/cue';
import type { LibraryEntry, PoseDefinition, PoseForm, Side } from '../definition';
import { buildOutline } from '../drawing/buildOutline';
import type { Figure } from '../drawing/figure';
import { isHand } from '../judging/measureAngle';
import type { AngleRule } from '../rule';
import { waysOf, type WrittenPart } from './rules';

type Always =
  | 'id'
  | 'name'
  | 'sanskritName'
  | 'view'
  | 'onFloor'
  | 'difficulty'
  | 'idealDurationSec'
  | 'stance'
  | 'wayIn'
  | 'figure';
type Sometimes =
  'spokenName' | 'kind' | 'halves' | 'otherSide' | 'caution' | 'inBrief' | 'wayOut';

interface WrittenPose<Name extends string>
  extends Pick<PoseDefinition, Always>, Partial<Pick<PoseDefinition, Sometimes>> {
  rules: Record<Name, WrittenPart>;
  outWhen?: (PoseCue | PoseCue[])[];
  gentle?: {
    line: string;
    isAlwaysOpen?: boolean;
    rules: Partial<Record<NoInfer<Name>, WrittenPart>>;
    /** What differs from the full figure. */
    figure: Partial<Figure>;
  };
}

const KEYPOINT_FOR: Partial<Record<PointName | 'plumb', KeypointName>> = {
  chest: 'left_shoulder',
  pelvis: 'left_hip',
};

export const definePose = <Name extends string>(
  pose: WrittenPose<Name>,
): LibraryEntry => ({
  id: pose.id,
  sides: [defineSide(pose, null)],
});

/** `lead` is the side that the pose is named for. The figure is always the left side's. */
export function defineOneSidedPose<Name extends string>(
  write: (
    lead: Side,
    other: Side,
  ) => WrittenPose<Name> & Pick<PoseDefinition, 'halves' | 'otherSide'>,
): LibraryEntry {
  const left = write('left', 'right');
  return {
    id: left.id,
    sides: [defineSide(left, 'left'), defineSide(write('right', 'left'), 'right')],
  };
}

function requiredBy(rules: AngleRule[]): KeypointName[] {
  const names = rules
    .filter(({ ifSeen }) => !ifSeen)
    .flatMap(({ from, joint, to }) => [from, joint, to])
    .map((name) => KEYPOINT_FOR[name] ?? name);
  return KEYPOINT_NAMES.filter((name) => names.includes(name) && !isHand(name));
}

function defineSide<Name extends string>(
  { rules, outWhen = [], gentle, ...pose }: WrittenPose<Name>,
  side: Side | null,
): PoseDefinition {
  const names = Object.keys(rules) as Name[];
  const written = names.map((name) => {
    const eased = gentle?.rules[name];
    return { ways: waysOf(rules[name]), gentleWays: eased ? waysOf(eased) : [] };
  });
  const parts = written.map(({ ways, gentleWays }) => ({
    ways: ways.map((way) => way.map(({ rule }) => rule)),
    gentleWays: gentleWays.map((way) => way.map(({ rule }) => rule)),
  }));
  const cues = written
    .flatMap(({ ways, gentleWays }) => [...ways, ...gentleWays].flat())
    .flatMap((rule) => rule.cues.flatMap(wordingsOf));
  const formOf = (asked: AngleRule[], figure: Figure): PoseForm => ({
    rules: asked,
    requiredKeypoints: requiredBy(asked),
    figure,
    outline: buildOutline({ figure, view: pose.view, side }),
  });

  return {
    spokenName: pose.name,
    kind: 'active',
    halves: 'alike',
    otherSide: null,
    caution: null,
    wayOut: null,
    ...pose,
    ...formOf(
      parts.flatMap(({ ways }) => ways[0] ?? []),
      pose.figure,
    ),
    id: side ? `${pose.id}-${side}` : pose.id,
    side,
    sideIsChecked: pose.halves !== 'either',
    parts,
    cues: distinct(cues),
    outWhen: outWhen.map((set) => [set].flat().map(({ id }) => id)),
    gentle: gentle
      ? {
          line: gentle.line,
          isAlwaysOpen: gentle.isAlwaysOpen ?? false,
          ...formOf(
            parts.flatMap(({ ways, gentleWays }) => gentleWays[0] ?? ways[0] ?? []),
            { ...pose.figure, ...gentle.figure },
          ),
        }
      : null,
  };
}
