import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { SessionEditorScreen } from '../screens/editor/SessionEditorScreen';
import { SummaryScreen } from '../screens/history/SummaryScreen';
import { NoticesScreen } from '../screens/legal/NoticesScreen';
import { SafetyScreen } from '../screens/legal/SafetyScreen';
import { TermsScreen } from '../screens/legal/TermsScreen';
import { AddToSessionScreen } from '../screens/poses/AddToSessionScreen';
import { PoseDetailScreen } from '../screens/poses/PoseDetailScreen';
import { SessionDetailScreen } from '../screens/sessions/SessionDetailScreen';
import { useAppSelector } from '../store/hooks';
import { usePalette } from '../theme';
import { AppTabs } from './AppTabs';
import { DataNotices } from './DataNotices';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppStack() {
  const palette = usePalette();
  const accepted = useAppSelector((state) => state.settings.safetyAcceptedAt !== null);
  const [topRoute, setTopRoute] = useState<string>();
  const colors = {
    ...DefaultTheme.colors,
    background: palette.page,
    card: palette.card,
    border: palette.divider,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setTopRoute(state?.routes.at(-1)?.name)}
    >
      {topRoute !== 'Coach' && <DataNotices />}
      {/* Measures the insets afresh, since a notice takes up the top one. */}
      <SafeAreaProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {accepted ? (
            <>
              <Stack.Screen name="Tabs" component={AppTabs} />
              <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
              <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
              <Stack.Screen name="PoseDetail" component={PoseDetailScreen} />
              <Stack.Screen name="AddToSession" component={AddToSessionScreen} />
              <Stack.Screen
                name="Coach"
                component={CoachScreen}
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="Summary" component={SummaryScreen} />
              <Stack.Screen name="Safety" component={SafetyScreen} />
              <Stack.Screen name="Terms" component={TermsScreen} />
              <Stack.Screen name="Notices" component={NoticesScreen} />
            </>
          ) : (
            <Stack.Screen name="FirstLaunch" component={SafetyScreen} />
          )}
        </Stack.Navigator>
      </SafeAreaProvider>
    </NavigationContainer>
  );
}
