import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { useAnnouncement } from '../components/ui/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { trimNoticeDismissed } from '../store/slices/notices';
import { ensureSaved } from '../store/thunks';
import { size, space, usePalette } from '../theme';

/** A bar above the screens that stays until it is dealt with. */
export function DataNotices() {
  const dispatch = useAppDispatch();
  const { saveFailed, trimmedSessions } = useAppSelector((state) => state.notices);
  const [first, ...others] = trimmedSessions;
  if (saveFailed) {
    return <SaveFailure />;
  }
  if (first === undefined) {
    return null;
  }
  return (
    <Bar
      fill="tint"
      title="Some poses aren't available"
      text={`They were removed from "${first}"${others.length > 0 ? ` and ${others.length} more` : ''}.`}
      action="OK"
      onPress={() => dispatch(trimNoticeDismissed())}
    />
  );
}

const RETRY_NOTES = {
  untried: 'Retry before you close the app.',
  trying: 'Trying again…',
  failed: 'It failed again. Free some space, then retry.',
};

function SaveFailure() {
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(RETRY_NOTES.untried);
  const retry = async () => {
    setNote(RETRY_NOTES.trying);
    if (!(await dispatch(ensureSaved))) {
      setNote(RETRY_NOTES.failed);
    }
  };
  return (
    <Bar
      fill="dangerTint"
      title="Couldn't save"
      text={note}
      action="Retry"
      onPress={retry}
    />
  );
}

interface BarProps {
  fill: 'tint' | 'dangerTint';
  title: string;
  text: string;
  action: string;
  onPress: () => void;
}

function Bar({ fill, title, text, action, onPress }: BarProps) {
  const palette = usePalette();
  useAnnouncement(`${title}. ${text}`);
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ backgroundColor: palette[fill] }}
    >
      <View style={styles.bar}>
        <View accessible role="alert" style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{text}</AppText>
        </View>
        <Button kind="quiet" label={action} onPress={onPress} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
  },
  words: { flex: 1, paddingLeft: space.inset },
});
