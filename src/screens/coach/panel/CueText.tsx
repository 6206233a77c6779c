import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { type } from '../../../theme';

/** Already larger than body text at the largest setting, so it doesn't scale further. */
export function CueText({ cue, isTip }: { cue: string; isTip?: boolean }) {
  return (
    <View style={styles.area}>
      <AppText
        variant="cue"
        tone={isTip ? 'primary' : 'ink'}
        allowFontScaling={false}
        style={styles.words}
        testID="cue"
      >
        {cue}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    // A phone would cut off a line that a wide font or a short window left no room for.
    marginVertical: -type.cue.lineHeight,
    pointerEvents: 'none',
  },
  words: { textAlign: 'center' },
});
