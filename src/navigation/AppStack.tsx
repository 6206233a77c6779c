import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { POSES } from '../poses/library';
import { poseTitle } from '../poses/poseTitle';
import { CoachScreen } from '../screens/coach/CoachScreen';
import type { StackProps, StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

function PoseList({ navigation }: StackProps<'Tabs'>) {
  return (
    <Screen title="Poses">
      {POSES.map((pose) => (
        <Button
          key={pose.id}
          kind="secondary"
          label={poseTitle(pose)}
          onPress={() =>
            navigation.navigate('Coach', {
              sessionId: null,
              sessionName: pose.name,
              items: [{ poseId: pose.id, durationOverrideSec: null }],
            })
          }
        />
      ))}
    </Screen>
  );
}

export function AppStack() {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={PoseList} />
        <Stack.Screen
          name="Coach"
          component={CoachScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
