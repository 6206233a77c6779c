import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { Segments } from '../../components/ui/Segments';
import { IconTile } from '../../components/ui/Tile';
import { Toggle } from '../../components/ui/Toggle';
import { OFF_OPACITY, space } from '../../theme';

interface Caption {
  icon: IconName;
  label: string;
  hint: string;
  disabled?: boolean;
}

function Heading({ icon, label, hint, disabled }: Caption) {
  return (
    <View style={styles.heading}>
      <View style={disabled && styles.off}>
        <IconTile icon={icon} />
      </View>
      <View style={styles.words}>
        <AppText variant="strong" tone={disabled ? 'softInk' : 'ink'}>
          {label}
        </AppText>
        <AppText variant="caption" tone="softInk">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

export function ToggleSetting(props: Caption & ComponentProps<typeof Toggle>) {
  return (
    <Toggle {...props}>
      <Heading {...props} />
    </Toggle>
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
  off: { opacity: OFF_OPACITY },
  choice: { gap: space.inset },
});
