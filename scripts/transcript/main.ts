import { runDemoPractice } from '../../dev/demo/runDemoPractice';
import { STIFF, SUPPLE, teach } from '../../dev/student';
import { POSES } from '../../src/poses/library';
import { makePlan } from '../../src/practice/plan';
import { SEQUENCES } from '../../src/practice/sequences';
import { listSamples } from '../accuracy/listSamples';
import type { Run } from '../accuracy/replay';
import { coachClip } from '../accuracy/worker';
import { runScript } from '../runScript';
import { printTranscript } from './printTranscript';

const FRAME = { width: 640, height: 480 };

const heldMs = ({ moments }: Run) => moments.at(-1)?.heldMs ?? 0;

async function main([folder]: string[]) {
  const clips = folder ? listSamples(folder).clips : [];

  const everyPose = makePlan(
    POSES.map(({ id }) => ({ poseId: id, durationOverrideSec: null })),
    1,
  );
  printTranscript('Every pose, with the stiff student', teach(everyPose, STIFF).lines);
  printTranscript('Every pose, in good form', teach(everyPose, SUPPLE).lines);

  for (const { name, items } of SEQUENCES) {
    const { lines } = runDemoPractice(makePlan(items, 1), FRAME);
    printTranscript(`${name}, with the demo practitioner`, lines);
  }

  for (const { file, sides } of clips) {
    const runs: Run[] = [];
    for (const { id } of sides) {
      runs.push(await coachClip(file, id));
    }
    printTranscript(file, runs.reduce((a, b) => (heldMs(b) > heldMs(a) ? b : a)).lines);
  }
}

runScript(main);
