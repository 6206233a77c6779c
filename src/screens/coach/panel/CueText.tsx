import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { CUE_LINES } from './usePanelLayout';

/** Already larger than body text at the largest setting, so it doesn't scale further. */
export function CueText({ cue, isTip }: { cue: string; isTip?: boolean }) {
  return (
    <View style={styles.area}>
      <AppText
        variant="cue"
        tone={isTip ? 'primary' : 'ink'}
        allowFontScaling={false}
        // For a phone whose system font is unusually wide.
        adjustsFontSizeToFit
        numberOfLines={CUE_LINES}
        style={styles.words}
        testID="cue"
      >
        {cue}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center' },
  words: { flexShrink: 0, textAlign: 'center' },
});
