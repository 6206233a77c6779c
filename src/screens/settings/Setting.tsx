import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { Segments } from '../../components/ui/Segments';
import { IconTile } from '../../components/ui/Tile';
import { Toggle } from '../../components/ui/Toggle';
import { space } from '../../theme';

interface Caption {
  icon: IconName;
  label: string;
  hint: string;
}

function Heading({ icon, label, hint, children }: Caption & { children?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} />
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" tone="softInk">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function ToggleSetting(props: Caption & ComponentProps<typeof Toggle>) {
  return (
    <Heading {...props}>
      <Toggle {...props} />
    </Heading>
  );
}

export function ChoiceSetting<T>(props: Caption & ComponentProps<typeof Segments<T>>) {
  return (
    <View style={styles.choice}>
      <Heading {...props} />
      <Segments {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, marginLeft: space.inset },
  choice: { gap: space.inset },
});
