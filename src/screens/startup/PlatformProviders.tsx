import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ColorsProvider, createStyles } from '../../ui/theme/theme';

/** The providers that every screen needs, including those shown before startup has finished. */
export function PlatformProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ColorsProvider>
            <StatusBar style="auto" />
            <Background>{children}</Background>
          </ColorsProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Covers the native window, whose own color would show before the navigator has drawn its first screen. */
function Background({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().background}>{children}</View>;
}

const useStyles = createStyles((colors) => ({ background: { flex: 1, backgroundColor: colors.background } }));
