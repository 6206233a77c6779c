import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { Coach } from '../../../practice/createCoach';
import { stage } from '../../../theme';
import type { Point } from '../../../vision/poseFrame';
import { fitPicture, placeOnPicture } from './fitPicture';
import { skeletonPaths } from './skeletonPaths';
import { skeletonPoints, type SkeletonPoints } from './skeletonPoints';
import { useGlide } from './useGlide';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Strokes are sized for a typical phone's picture, and scale with any other. */
const CANVAS = { width: 520, height: 520 };

type Paths = ReturnType<typeof skeletonPaths>;

interface LayerProps extends PathProps {
  paths: DerivedValue<Paths>;
  part: keyof Paths;
}

function Layer({ paths, part, ...paint }: LayerProps) {
  // An empty path would be taken for "no change" and leave the last one drawn.
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[part] || 'M0 0' }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...paint}
    />
  );
}

interface Props {
  coach: Coach;
  frameAspect: number;
  mirrored: boolean;
}

/** Glides between frames on the UI thread. No frame causes a React render. */
export const Skeleton = memo(({ coach, frameAspect, mirrored }: Props) => {
  const { width, height } = fitPicture(CANVAS, frameAspect);
  const target = useSharedValue<SkeletonPoints>([]);
  const shown = useGlide(target);
  const paths = useDerivedValue(() => skeletonPaths(shown.get()));

  useEffect(() => {
    const place = (point: Point) => placeOnPicture(point, { width, height }, mirrored);
    return coach.subscribe((practice) => target.set(skeletonPoints(practice, place)));
  }, [coach, height, mirrored, target, width]);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} testID="skeleton">
      <Layer paths={paths} part="body" stroke={stage.underStroke} strokeWidth={8} />
      <Layer paths={paths} part="body" stroke={stage.limb} strokeWidth={4} />
      <Layer
        paths={paths}
        part="good"
        fill={stage.good}
        stroke={stage.underStroke}
        strokeWidth={2}
      />
      <Layer
        paths={paths}
        part="off"
        fill={stage.off}
        stroke={stage.underStroke}
        strokeWidth={2}
      />
      <Layer paths={paths} part="ring" stroke={stage.underStroke} strokeWidth={10} />
      <Layer paths={paths} part="ring" stroke={stage.off} strokeWidth={6} />
    </Svg>
  );
});
