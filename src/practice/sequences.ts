import type { PlanItem } from './plan';

/** Poses in a teacher's order, for a new session to start from. */
export interface Sequence {
  name: string;
  /** The pose whose figure stands for it. */
  emblemId: string;
  items: PlanItem[];
}

const holds = (...steps: [poseId: string, seconds: number][]): PlanItem[] =>
  steps.map(([poseId, durationOverrideSec]) => ({ poseId, durationOverrideSec }));

export const SEQUENCES: Sequence[] = [
  {
    // Warms the spine and hips on the floor, stands once, and comes down once.
    name: 'Gentle start',
    emblemId: 'easy-seat',
    items: holds(
      ['easy-seat', 60],
      ['cat-cow', 45],
      ['child', 30],
      ['low-lunge-right', 20],
      ['low-lunge-left', 20],
      ['standing-forward-fold', 20],
      ['mountain', 20],
      ['upward-salute', 15],
      ['tree-right', 20],
      ['tree-left', 20],
      ['bridge', 20],
      ['corpse', 120],
    ),
  },
  {
    // One round of Surya Namaskar A, with its five breaths in Downward Dog.
    name: 'Sun Salutation',
    emblemId: 'upward-salute',
    items: holds(
      ['mountain', 15],
      ['upward-salute', 10],
      ['standing-forward-fold', 10],
      ['half-lift', 10],
      ['plank', 10],
      ['low-plank', 10],
      ['upward-dog', 10],
      ['downward-dog', 30],
      ['half-lift', 10],
      ['standing-forward-fold', 10],
      ['upward-salute', 10],
      ['mountain', 15],
    ),
  },
  {
    // Stays on the floor. The fold eases the back after Bridge.
    name: 'Wind-down',
    emblemId: 'child',
    items: holds(
      ['easy-seat', 60],
      ['cat-cow', 45],
      ['child', 60],
      ['bridge', 20],
      ['seated-forward-fold', 60],
      ['corpse', 180],
    ),
  },
];
