import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import { size, usePalette } from '../../theme';

const SIZES = {
  small: { side: size.tile, strokeWidth: 4, variant: 'label' },
  large: { side: 108, strokeWidth: 8, variant: 'cue' },
} as const;

interface Props {
  score: number | null;
  scale: keyof typeof SIZES;
}

export function ScoreRing({ score, scale }: Props) {
  const palette = usePalette();
  const { side, strokeWidth, variant } = SIZES[scale];
  const circle = {
    cx: side / 2,
    cy: side / 2,
    r: (side - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: side, height: side }]}>
      <View style={styles.fromTheTop}>
        <Svg width={side} height={side}>
          <Circle {...circle} stroke={palette.tint} />
          {!!score && (
            <Circle
              {...circle}
              stroke={palette.primary}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant={variant}>{score ?? '–'}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
