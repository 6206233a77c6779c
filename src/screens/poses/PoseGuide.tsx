import { Points, type Point } from '../../components/ui/Points';
import type { PoseDefinition } from '../../poses/definition';

interface Props {
  pose: PoseDefinition;
  thenOtherSide: boolean;
}

export function PoseGuide({ pose, thenOtherSide }: Props) {
  const steps = [pose.stance.line, ...pose.wayIn];
  const points: Point[] = [
    {
      icon: 'person',
      title: 'The way in',
      text: `${steps.join('. ')}.${thenOtherSide ? ' Then repeat on the other side.' : ''}`,
    },
  ];
  if (pose.caution) {
    points.push({ icon: 'heart', title: 'Take care', text: `${pose.caution.line}.` });
  }
  points.push({
    icon: 'phone',
    title: pose.view === 'front' ? 'Face the phone' : 'Be side-on to the phone',
    text: `Stand it ${pose.onFloor ? 'on its side' : 'upright'}, about 2.5 m away, where it can see all of you.`,
  });
  return <Points points={points} />;
}
