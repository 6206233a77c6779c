import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListScreen } from '../../components/ui/ListScreen';
import { Title } from '../../components/ui/Title';
import { NOTICES } from '../../legal/notices';
import type { StackProps } from '../../navigation/routes';
import { space } from '../../theme';

interface Passage {
  heading?: string;
  work?: string;
  text?: string;
}

/** A row each, since iOS draws nothing for a text as tall as a whole licence. */
const PASSAGES = NOTICES.flatMap(({ licence, works, text }): Passage[] => [
  { heading: licence },
  ...works.map(({ name, copyright }) => ({ work: name, text: copyright })),
  ...text.split('\n\n').map((paragraph) => ({ text: paragraph })),
]).map((passage, index) => ({ ...passage, id: String(index) }));

export function NoticesScreen({ navigation }: StackProps<'Notices'>) {
  return (
    <ListScreen
      onBack={navigation.goBack}
      header={
        <Title
          title="Third-party notices"
          subtitle="The work of others that Plumbline is built on"
        />
      }
      data={PASSAGES}
      renderRow={({ heading, work, text }) => (
        <View style={styles.passage}>
          {!!heading && (
            <AppText variant="heading" role="heading" style={styles.heading}>
              {heading}
            </AppText>
          )}
          {!!work && <AppText variant="label">{work}</AppText>}
          {!!text && (
            <AppText variant="caption" tone="softInk">
              {text}
            </AppText>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  passage: { paddingHorizontal: space.xs },
  heading: { marginTop: space.md },
});
