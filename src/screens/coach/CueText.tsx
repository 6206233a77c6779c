import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';

/** Already larger than body text at the largest setting, so it doesn't scale further. */
export function CueText({ cue }: { cue: string }) {
  return (
    <View style={styles.area}>
      <AppText variant="cue" allowFontScaling={false} testID="cue">
        {cue}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
});
