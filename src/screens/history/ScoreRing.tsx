import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '../../components/ui/AppText';
import { size, usePalette } from '../../theme';
import { spokenScore } from './logWording';

const SIZES = {
  small: { side: size.tile, width: 4, variant: 'label' },
  large: { side: 96, width: 8, variant: 'cue' },
} as const;

/** Any larger, and "100" doesn't fit in the ring. */
const MAX_SCORE_SCALE = 1.3;

interface Props {
  score: number | null;
  scale: keyof typeof SIZES;
}

export function ScoreRing({ score, scale }: Props) {
  const palette = usePalette();
  const { side, width, variant } = SIZES[scale];
  return (
    <View role="img" aria-label={spokenScore(score)}>
      <CircularProgress
        size={side}
        width={width}
        rotation={0}
        lineCap="round"
        fill={score ?? 0}
        tintColor={palette.primary}
        backgroundColor={palette.tint}
      >
        {() => (
          <AppText variant={variant} maxFontSizeMultiplier={MAX_SCORE_SCALE}>
            {score ?? '–'}
          </AppText>
        )}
      </CircularProgress>
    </View>
  );
}
