import path from 'node:path';
import type { PoseDefinition } from '../../src/poses/definition';
import { findPose } from '../../src/poses/library';
import { listSamples, type Clip } from '../accuracy/listSamples';

export interface Scene {
  clip: Clip;
  pose: PoseDefinition;
  /** The clip starts again from the top once it gets this far. */
  loopSec: number;
  slowedBy: number;
}

const SCENES = [
  // Its faults last 2 or 3 s. Slowed, each still earns its cue on a busy machine.
  { name: 'warrior-2-dim-room.mp4', poseId: 'warrior-2-left', loopSec: 28, slowedBy: 2 },
  { name: 'warrior-2-poster-seen-first.mp4', poseId: 'warrior-2-right', loopSec: 12 },
  { name: 'plank-crossed-and-stays.mp4', poseId: 'plank', loopSec: 12 },
];

/** The scenes whose clips are in this folder of samples. */
export function scenesIn(folder: string): Scene[] {
  const { clips } = listSamples(folder);
  const scenes = SCENES.flatMap(({ name, poseId, loopSec, slowedBy = 1 }) => {
    const clip = clips.find(({ file }) => path.basename(file) === name);
    return clip ? { clip, pose: findPose(poseId)!, loopSec, slowedBy } : [];
  });
  if (scenes.length === 0) {
    const names = SCENES.map(({ name }) => name).join(', ');
    throw new Error(`${folder} has none of these labelled clips: ${names}`);
  }
  return scenes;
}
