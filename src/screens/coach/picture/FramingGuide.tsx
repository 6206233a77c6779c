import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { radius, space, stage } from '../../../theme';

const COUNT_SIZE = 144;

/** Dashed until the body is in frame, then solid round the count-in. */
export function FramingGuide({ count }: { count: number | null }) {
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.guide, count !== null && styles.framed]}
    >
      {count !== null && (
        <View style={styles.count}>
          <AppText
            variant="number"
            allowFontScaling={false}
            style={styles.digit}
            testID="count-in"
          >
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    margin: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.card,
    borderStyle: 'dashed',
    borderColor: stage.limb,
  },
  framed: { borderStyle: 'solid', borderColor: stage.good },
  count: {
    width: COUNT_SIZE,
    height: COUNT_SIZE,
    borderRadius: COUNT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: stage.scrim,
  },
  digit: { fontSize: 120, lineHeight: 140 },
});
