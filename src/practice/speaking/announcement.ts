import { TURN_TO } from '../../poses/cues/placing';
import type { PoseDefinition } from '../../poses/definition';
import { poseTitle } from '../../poses/poseTitle';
import type { Line } from '../lines';
import { currentStep, followsOtherSide, msUntilPose, type Practice } from '../state';
import { formInUse, otherSideWasGentle } from '../teaching/gentleForm';
import { expectedMs } from './pace';
import { isSpeaking, say, wasSaid } from './speech';

/** These come at the start of a gap. The rest are timed to end with it. */
const SAID_AT_ONCE = ['wayOut', 'name', 'stance'];

const instruction = (id: string, text?: string | null | false): Line[] =>
  text ? [{ id, kind: 'instruction', text }] : [];

const asAlternative = (text: string) =>
  `Or ${text.charAt(0).toLowerCase()}${text.slice(1)}`;

export const wayOut = (pose: PoseDefinition): Line[] =>
  instruction('wayOut', pose.wayOut);

const cautionOf = ({ caution }: PoseDefinition): Line[] =>
  caution
    ? [
        {
          id: `caution-${caution.id}`,
          kind: 'instruction',
          text: caution.line,
          isHeardOut: true,
        },
      ]
    : [];

export const isCautioning = (practice: Practice): boolean =>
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
  const wayIn = sentences.flatMap((text, index) => instruction(`wayIn-${index}`, text));
  const gentleLine =
    formInUse(practice) === 'gentle' &&
    !otherSideWasGentle(practice) &&
    pose.gentle?.line;
  return [
    { id: 'name', kind: 'instruction', text: title + view, isHeardOut: true },
    ...instruction('stance', justHeld?.stance.id !== pose.stance.id && pose.stance.line),
    ...wayIn.slice(0, -1),
    // Not last, where the hold of someone who follows promptly would drop it.
    ...cautionOf(pose).filter((line) => !isSecondSide && !wasSaid(practice, line)),
    ...wayIn.slice(-1),
    ...instruction('gentle', gentleLine && asAlternative(gentleLine)),
  ];
}

/** Says the announcement's next line, once it is time to. */
export function continueScript(practice: Practice): void {
  const { script, pace } = practice;
  const [line] = script;
  const neededMs = script.reduce((sum, { text }) => sum + expectedMs(pace, text), 0);
  const isDue = (next: Line) =>
    SAID_AT_ONCE.includes(next.id) || neededMs >= (msUntilPose(practice) ?? 0);
  if (line && isDue(line) && say(practice, line)) {
    practice.script = script.slice(1);
  }
}
