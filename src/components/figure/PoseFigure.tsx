import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PoseDefinition } from '../../poses/definition';
import { CANVAS, poseStrokes } from './poseStrokes';

interface Props {
  pose: PoseDefinition;
  size: number;
  color: string;
}

export const PoseFigure = memo(({ pose, size, color }: Props) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      {poseStrokes(pose).map(({ part, d, width, opacity, filled }) => (
        <Path
          key={part}
          d={d}
          fill={filled ? color : 'none'}
          opacity={opacity}
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  </View>
));
