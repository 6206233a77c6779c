import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { FormName, PoseDefinition } from '../../poses/definition';
import { CANVAS, poseStrokes } from './poseStrokes';

interface Props {
  pose: PoseDefinition;
  form?: FormName;
  size: number;
  color: string;
}

export const PoseFigure = memo(({ pose, form, size, color }: Props) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
      {poseStrokes(pose, form).map(({ part, d, width, opacity, filled }) => (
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
