import type { Point } from '../components/ui/Points';

export const SAFETY_NOTICE: Point[] = [
  {
    icon: 'heart',
    title: 'See a physician first',
    text: 'Ask for their advice before you begin this or any new exercise.',
  },
  {
    icon: 'warning',
    title: 'Yoga may not suit everyone',
    text: 'That includes people with injuries, recent surgery or medical conditions, and anyone who is pregnant.',
  },
  {
    icon: 'pause',
    title: 'Stop if you feel pain',
    text: 'Stop too if you are dizzy or short of breath. Never force a pose.',
  },
  {
    icon: 'person',
    title: 'You are responsible for your own safety',
    text: "Plumbline sees your shape, not how you feel. It can be wrong, and it isn't medical advice.",
  },
];
