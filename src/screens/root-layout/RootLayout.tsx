import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { ConfirmProvider } from '../../ui/overlay/ConfirmProvider';
import { OverlayProvider, SheetHost } from '../../ui/overlay/OverlayProvider';
import { ToastProvider } from '../../ui/overlay/ToastProvider';
import { DARK_COLORS } from '../../ui/theme/colors';
import { useColors } from '../../ui/theme/theme';
import { FONT_FAMILIES } from '../../ui/theme/typography';
import { IncomingFilesProvider } from '../open-in/IncomingFilesProvider';
import { useAppContext } from '../shared/AppContextProvider';

export function RootLayout(): ReactElement {
  const { PdfEngineHost } = useAppContext();
  const colors = useColors();
  const navigationTheme = useMemo(() => {
    const baseTheme = colors === DARK_COLORS ? DarkTheme : DefaultTheme;
    const { accent, background, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: accent, background, card: background, text, border },
    };
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <ToastProvider>
        <OverlayProvider>
          <ConfirmProvider>
            <SheetHost>
              <IncomingFilesProvider>
                <Stack
                  screenOptions={{
                    title: '',
                    headerShadowVisible: false,
                    headerTintColor: colors.accent,
                    headerTitleAlign: 'center',
                    headerTitleStyle: {
                      fontFamily: FONT_FAMILIES.sansSemibold,
                      fontSize: 17,
                      color: colors.text,
                    },
                    headerBackButtonDisplayMode: 'minimal',
                    // The history menu of iOS's back button would bypass the unsaved changes guard.
                    headerBackButtonMenuEnabled: false,
                  }}
                />
              </IncomingFilesProvider>
            </SheetHost>
          </ConfirmProvider>
        </OverlayProvider>
      </ToastProvider>
      <PdfEngineHost />
    </ThemeProvider>
  );
}
