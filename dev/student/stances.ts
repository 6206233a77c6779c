import type { PoseView } from '../../src/poses/definition';
import { adultIn, arms, type Adult } from '../adult';

const always = (adult: Adult) => ({ front: adult, side: adult });

/** Where the line of each starting stance puts a person, by how they are turned. */
export const STANCES: Record<string, Record<PoseView, Adult>> = {
  stand: {
    front: adultIn('mountain'),
    side: adultIn('half-lift', { leanDeg: 0, ...arms(0) }),
  },
  'stand-wide': always(adultIn('mountain', { stanceCm: 80 })),
  'come-onto-all-fours': always(adultIn('cat-cow')),
  'come-into-plank': always(adultIn('plank')),
  'lie-on-front': always(adultIn('cobra', { liftDeg: 2, headDeg: 0 })),
  'lie-on-back': always(adultIn('corpse')),
  'sit-down': {
    front: adultIn('easy-seat'),
    side: adultIn('staff', { kneeBendDeg: 90 }),
  },
};
