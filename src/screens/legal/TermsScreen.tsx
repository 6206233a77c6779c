import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { IconTile } from '../../components/ui/Tile';
import { TERMS } from '../../legal/terms';
import type { StackProps } from '../../navigation/routes';
import { space } from '../../theme';

export function TermsScreen({ navigation }: StackProps<'Terms'>) {
  return (
    <Screen title="Terms of use" onBack={navigation.goBack}>
      <Card style={styles.card}>
        {TERMS.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.clause}>
            <AppText variant="heading" role="heading">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} tone="softInk">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
      <Row
        title="Third-party notices"
        leading={<IconTile icon="document" />}
        onPress={() => navigation.navigate('Notices')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  clause: { gap: space.sm },
});
