import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { IconTile } from '../../components/ui/Tile';
import type { TabProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { RATES, settingsChanged, type Settings } from '../../store/slices/settings';
import { space } from '../../theme';
import { ChoiceSetting, ToggleSetting } from './Setting';

const RATE_OPTIONS = RATES.map((value) => ({ value, label: `${value}×` }));

const CAMERA_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const bind = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) => dispatch(settingsChanged({ [key]: value })),
  });

  return (
    <Screen title="Settings">
      <Card>
        <ChoiceSetting
          icon="speed"
          label="Speed"
          hint="Slower means longer holds"
          options={RATE_OPTIONS}
          {...bind('speed')}
        />
      </Card>
      <Card style={styles.group}>
        <ToggleSetting
          icon="voice"
          label="Voice"
          hint={settings.voiceOn ? 'Cues are spoken aloud' : 'Cues are text only'}
          {...bind('voiceOn')}
        />
        <Divider />
        <ChoiceSetting
          icon="speech"
          label="Voice rate"
          hint="How fast the voice talks"
          options={RATE_OPTIONS}
          disabled={!settings.voiceOn}
          {...bind('voiceRate')}
        />
      </Card>
      <Card style={styles.group}>
        <ChoiceSetting
          icon="camera"
          label="Camera"
          hint="Front lets you see the screen"
          options={CAMERA_OPTIONS}
          {...bind('cameraFacing')}
        />
        <Divider />
        <ToggleSetting
          icon="person"
          label="Skeleton overlay"
          hint={settings.overlayOn ? 'Drawn over your body' : 'Not drawn'}
          {...bind('overlayOn')}
        />
      </Card>
      <Card style={styles.links}>
        <Row
          title="Show safety notice"
          leading={<IconTile icon="heart" />}
          onPress={() => navigation.navigate('Safety')}
        />
        <Row
          title="Terms of use"
          leading={<IconTile icon="document" />}
          onPress={() => navigation.navigate('Terms')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  links: { padding: space.xs },
});
