import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AboveKeyboard } from './components/ui/AboveKeyboard';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { AppStack } from './navigation/AppStack';
import { StoreGate } from './screens/launch/StoreGate';
import { ServicesContext, type Services } from './services/services';
import { AppTheme } from './theme/AppTheme';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <DoubleTapGuard>
          <SafeAreaProvider>
            <AppTheme>
              <AboveKeyboard>
                <StoreGate>
                  <AppStack />
                </StoreGate>
              </AboveKeyboard>
            </AppTheme>
          </SafeAreaProvider>
        </DoubleTapGuard>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
