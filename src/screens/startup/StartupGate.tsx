import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CoverIllustration } from '../../ui/CoverIllustration';
import { EmptyState } from '../../ui/EmptyState';
import { FONT_FILES } from '../../ui/theme/font-files';
import { useColors } from '../../ui/theme/theme';
import type { AppContext } from '../../use-cases/app-context';
import { AppContextProvider } from '../shared/AppContextProvider';
import { FailureScreen } from './FailureScreen';
import { FullScreenMessage } from './FullScreenMessage';

// A startup that takes longer, such as one that migrates the database, shows its progress.
const MAX_SPLASH_DURATION_MS = 1000;

// The splash screen would otherwise give way to the first frame, which is blank.
void SplashScreen.preventAutoHideAsync();

type StartupState =
  { status: 'starting' } | { status: 'failed'; error: unknown } | { status: 'ready'; context: AppContext };

interface StartupGateProps {
  createContext: () => Promise<AppContext>;
  children: ReactNode;
}

/** Renders `children` once the fonts are loaded and `createContext` has resolved. */
export function StartupGate({ createContext, children }: StartupGateProps): ReactElement | null {
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const areFontsLoading = !areFontsLoaded && !fontError;
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (state.status !== 'starting') return;
    createContext().then(
      (context) => setState({ status: 'ready', context }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [createContext, state.status]);

  useEffect(() => {
    if (areFontsLoading) return;
    const timer = setTimeout(SplashScreen.hide, state.status === 'starting' ? MAX_SPLASH_DURATION_MS : 0);
    return () => clearTimeout(timer);
  }, [areFontsLoading, state.status]);

  if (areFontsLoading) return null;
  switch (state.status) {
    case 'starting':
      return (
        <FullScreenMessage>
          <EmptyState illustration={<CoverIllustration title="" />} title="Knowledge Base Builder">
            <ActivityIndicator aria-label="Opening your library" color={colors.accent} />
          </EmptyState>
        </FullScreenMessage>
      );
    case 'failed':
      return (
        <FailureScreen
          title="Your library could not be opened"
          error={state.error}
          onRetry={() => setState({ status: 'starting' })}
        />
      );
    case 'ready':
      return <AppContextProvider context={state.context}>{children}</AppContextProvider>;
  }
}
