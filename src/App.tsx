import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStack } from './navigation/AppStack';
import { StoreGate } from './screens/launch/StoreGate';
import { ServicesContext, type Services } from './services/services';
import { usePalette } from './theme';
import { AppTheme } from './theme/AppTheme';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SafeAreaProvider>
          <AppTheme>
            <Screens />
          </AppTheme>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function Screens() {
  const palette = usePalette();
  return (
    // Android needs the padding too: edge to edge, its window no longer shrinks.
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}
    >
      <StoreGate>
        <AppStack />
      </StoreGate>
    </KeyboardAvoidingView>
  );
}
