import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { QuestionHost } from '@/components/askUser';
import { FailurePlaceholder } from '@/components/Placeholder';
import { ToastHost } from '@/components/showToast';
import { store } from '@/src/infrastructure/state/store';
import { usePalette, useScheme } from '@/src/infrastructure/theme/theme';

import { AppServices } from './AppServices';
import { AppStack } from './AppStack';
import { useDocumentLanguage } from './useDocumentLanguage';
import { useLaunch } from './useLaunch';

function useNavigationTheme(): Theme {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, divider } = usePalette();
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, primary, background, card, text, border: divider } }),
    [base, primary, background, card, text, divider],
  );
}

export function AppRoot(): ReactElement {
  const theme = useNavigationTheme();
  const { ready, failure, retry } = useLaunch();
  useDocumentLanguage();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <Provider store={store}>
        <KeyboardProvider>
          <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            {failure && <FailurePlaceholder code={failure} onRetry={retry} />}
            {ready && (
              <>
                <AppStack />
                <AppServices />
                <ToastHost />
                <QuestionHost />
              </>
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
