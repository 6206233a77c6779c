import { TURN_TO } from '../../poses/cues/placing';
import type { PoseDefinition } from '../../poses/definition';
import { poseTitle } from '../../poses/poseTitle';
import type { Line } from '../lines';
import { currentStep, followsOtherSide, msUntilPose, type Practice } from '../state';
import { formInUse, otherSideWasGentle } from '../teaching/gentleForm';
import { expectedMs } from './pace';
import { isSpeaking, say, wasHeard } from './speech';

/** These come at the start of a gap. The rest are timed to end with it. */
const SAID_AT_ONCE = ['wayOut', 'name', 'stance'];

const instruction = (
  id: string,
  text?: string | null | false,
  isHeardOut = false,
): Line[] => (text ? [{ id, kind: 'instruction', text, isHeardOut }] : []);

const asAlternative = (text: string) =>
  `Or ${text.charAt(0).toLowerCase()}${text.slice(1)}`;

export const wayOut = (pose: PoseDefinition): Line[] =>
  instruction('wayOut', pose.wayOut);

const cautionOf = ({ caution }: PoseDefinition): Line[] =>
  caution ? instruction(`caution-${caution.id}`, caution.line, true) : [];

const isCautioning = (practice: Practice): boolean =>
  isSpeaking(practice) &&
  cautionOf(currentStep(practice).pose).some(
    ({ id }) => id === practice.utterance.line?.id,
  );

/** One sentence a line, so that each fits the screen and a hold can drop the rest. */
export function announcement(practice: Practice, justHeld?: PoseDefinition): Line[] {
  const { pose } = currentStep(practice);
  const title = poseTitle({ name: pose.spokenName, side: pose.side });
  const view = pose.view === practice.view ? '' : `. ${TURN_TO[pose.view].text}`;
  const isSecondSide = justHeld !== undefined && followsOtherSide(practice);
  const sentences = isSecondSide && pose.otherSide ? [pose.otherSide] : pose.wayIn;
  const wayIn = sentences.flatMap((text, index) =>
    instruction(`wayIn-${index}`, text, pose.kind === 'moving'),
  );
  const gentleLine =
    formInUse(practice) === 'gentle' &&
    !otherSideWasGentle(practice) &&
    pose.gentle?.line;
  return [
    ...instruction('name', title + view, true),
    ...instruction('stance', justHeld?.stance.id !== pose.stance.id && pose.stance.line),
    ...wayIn.slice(0, -1),
    // Not last, where the hold of someone who follows promptly would drop it.
    ...cautionOf(pose).filter((line) => !isSecondSide && !wasHeard(practice, line)),
    ...wayIn.slice(-1),
    ...instruction('gentle', gentleLine && asAlternative(gentleLine)),
  ];
}

/** A hold drops the rest, bar the name and, in brief, what mustn't be missed. */
export function cutScriptShort(practice: Practice): void {
  const { attempt, script } = practice;
  const { inBrief } = currentStep(practice).pose;
  const unsaid = script.filter(({ id }) => id !== 'name');
  const vital = inBrief && unsaid.find(({ isHeardOut }) => isHeardOut);
  practice.script = script
    .filter(({ id }) => id === 'name')
    .concat(vital ? { ...vital, kind: 'remark', text: inBrief } : []);
  practice.attempt = attempt && {
    ...attempt,
    unsaid,
    breathIsOwed: attempt.breathIsOwed && !vital && !isCautioning(practice),
  };
}

/** Says the announcement's next line, once it is time to. */
export function continueScript(practice: Practice): boolean {
  const { script, pace } = practice;
  const [line] = script;
  const neededMs = script.reduce((sum, { text }) => sum + expectedMs(pace, text), 0);
  const isDue = (next: Line) =>
    SAID_AT_ONCE.includes(next.id) || neededMs >= (msUntilPose(practice) ?? 0);
  if (!line || !isDue(line) || !say(practice, line)) {
    return false;
  }
  practice.script = script.slice(1);
  return true;
}
