import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { Frieze } from '../../components/ui/Frieze';
import { Points } from '../../components/ui/Points';
import { Screen } from '../../components/ui/Screen';
import { Title } from '../../components/ui/Title';
import { SAFETY_NOTICE } from '../../legal/safety';
import type { StackProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settings';
import { TickBox } from './TickBox';

/** The notice itself has first call on the screen's height. */
const MIN_HEIGHT = { forFigures: 820, forTrimmings: 720 };

export function SafetyScreen({
  navigation,
  route,
}: StackProps<'FirstLaunch' | 'Safety'>) {
  const dispatch = useAppDispatch();
  const rereading = route.name === 'Safety';
  const [ticked, setTicked] = useState(rereading);
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = (height - top - bottom) / fontScale;
  const compact = room < MIN_HEIGHT.forTrimmings;

  const accept = () => {
    // On first launch this alone replaces the notice with the tabs.
    dispatch(settingsChanged({ safetyAcceptedAt: new Date().toISOString() }));
    if (rereading) {
      navigation.popTo('Tabs', { screen: 'Practice' });
    }
  };

  return (
    <Screen
      onBack={rereading ? navigation.goBack : undefined}
      footer={
        <>
          <TickBox
            label="I understand and accept responsibility."
            ticked={ticked}
            onChange={setTicked}
          />
          <Button label="Continue" disabled={!ticked} onPress={accept} />
        </>
      }
    >
      {!rereading && room >= MIN_HEIGHT.forFigures && (
        <Frieze
          poseIds={['warrior-2-left', 'tree-left', 'triangle-right', 'dancer-left']}
        />
      )}
      <Title
        title="Safety notice"
        subtitle={compact ? undefined : 'Before you practise with Plumbline'}
      />
      <Points points={SAFETY_NOTICE} compact={compact} />
    </Screen>
  );
}
