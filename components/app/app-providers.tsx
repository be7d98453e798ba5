import { vars } from 'nativewind';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { AppContext } from '@/lib/app-context';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/services';
import { createStores } from '@/lib/stores';

/** Assigns the color tokens of the system's scheme to the CSS variables that class names read. */
function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useThemeColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value])),
      ),
    [colors],
  );
  return (
    <View className="flex-1 bg-background" style={variables}>
      {children}
    </View>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [context] = useState(() => ({ services, stores: createStores(services) }));

  useEffect(() => {
    void context.stores.loadData();
  }, [context]);

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <ThemeProvider>{children}</ThemeProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}
