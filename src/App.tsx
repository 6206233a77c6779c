import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStack } from './navigation/AppStack';
import { ServicesContext, type Services } from './services/services';
import { PaletteContext, palettes } from './theme';

export function App({ services }: { services: Services }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SafeAreaProvider>
          <PaletteContext value={palette}>
            <PaperProvider>
              <AppStack />
            </PaperProvider>
          </PaletteContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
