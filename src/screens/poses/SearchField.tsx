import { Pressable, StyleSheet, View } from 'react-native';
import { Field } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { size, usePalette } from '../../theme';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Props) {
  const palette = usePalette();
  return (
    <View>
      <Field
        accessibilityLabel="Search poses"
        placeholder="Search poses"
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        value={query}
        onChangeText={onChange}
        contentStyle={styles.text}
      />
      <View style={[styles.end, styles.lens]}>
        <Icon name="search" color={palette.softInk} />
      </View>
      {query !== '' && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={({ pressed }) => [styles.end, styles.clear, pressed && styles.pressed]}
        >
          <Icon name="close" color={palette.softInk} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: size.target },
  end: {
    position: 'absolute',
    width: size.button,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  lens: { left: 0, pointerEvents: 'none' },
  clear: { right: 0 },
  pressed: { opacity: 0.5 },
});
