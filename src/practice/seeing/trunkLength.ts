import type { Body } from '../../poses/body/body';
import { distance } from '../../poses/body/geometry';

export const trunkLength = ({ midline }: Body): number =>
  distance(midline.chest, midline.pelvis);
