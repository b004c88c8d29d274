import { PortalProvider } from '@gorhom/portal';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDevice } from '../hooks/useDevice';
import { FormatterContext } from '../hooks/useFormatter';
import { createFormatter } from '../i18n/createFormatter';
import { ThemeProvider, type ThemeProviderProps } from '../theme/ThemeProvider';
import { createOverlayStore, OverlayContext } from './overlay/overlayStore';

/** Provides everything that the shared components need. Requires the device and i18n contexts. */
export function UiProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const { locale } = useDevice();
  const { t } = useTranslation();
  const formatter = useMemo(() => createFormatter(locale, t), [locale, t]);
  const [overlayStore] = useState(createOverlayStore);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <FormatterContext value={formatter}>
              <OverlayContext value={overlayStore}>
                <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
              </OverlayContext>
            </FormatterContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
