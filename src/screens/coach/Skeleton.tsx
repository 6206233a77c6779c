import { memo, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { Coach } from '../../practice/createCoach';
import { stage } from '../../theme';
import type { PoseFrame } from '../../vision/poseFrame';
import { placeOnPicture, type Size } from './fitPicture';
import { markKeypoints, skeletonPaths, type Mark } from './skeletonPaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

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

interface Props extends Size {
  coach: Coach;
  mirrored: boolean;
}

/** Glides between frames on the UI thread. No frame causes a React render. */
export const Skeleton = memo(({ coach, width, height, mirrored }: Props) => {
  const positions = useSharedValue<number[]>([]);
  const marks = useSharedValue<Mark[]>([]);
  const paths = useDerivedValue(() => skeletonPaths(positions.get(), marks.get()));

  useEffect(() => {
    let drawn: PoseFrame | null = null;
    return coach.subscribe((practice) => {
      const nextMarks = markKeypoints(practice);
      const frame = nextMarks.some((mark) => mark !== 'hidden')
        ? practice.lastFrame
        : null;
      if (frame === drawn) {
        return;
      }
      if (frame) {
        const target = frame.keypoints.flatMap((keypoint) => {
          const { x, y } = placeOnPicture(keypoint, { width, height }, mirrored);
          return [x, y];
        });
        // Someone who has just appeared is drawn in place, not flown in.
        const duration = drawn && frame.timestampMs - drawn.timestampMs;
        positions.set(
          duration ? withTiming(target, { duration, easing: Easing.linear }) : target,
        );
      }
      marks.set(nextMarks);
      drawn = frame;
    });
  }, [coach, height, marks, mirrored, positions, width]);

  return (
    <Svg width={width} height={height} testID="skeleton">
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
