import { useEffect, useReducer, useRef, type ReactElement } from 'react';
import { AppRegistry, View } from 'react-native';
import { useStore } from 'zustand';
import { FocusWidgetPreview } from '../../../src/components/widget/FocusWidgetPreview';
import { MoodWidgetPreview } from '../../../src/components/widget/MoodWidgetPreview';
import { TodayWidgetPreview } from '../../../src/components/widget/TodayWidgetPreview';
import { WIDGET_SIZE } from '../../../src/components/widget/WidgetFrame';
import type { Services } from '../../../src/createServices';
import { DeviceContext } from '../../../src/hooks/useDevice';
import { FormatterContext } from '../../../src/hooks/useFormatter';
import { createFormatter } from '../../../src/i18n/createFormatter';
import type { Mood } from '../../../src/models/mood';
import { createId } from '../../../src/models/record';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';
import { Section, type SectionProps } from '../controls';

const APP_KEY = 'widgets';

interface WidgetsProps extends SectionProps {
  services: Services;
}

/** Draws what the fake widget store holds, as the native widgets do. */
function HomeScreen({ device, services }: WidgetsProps): ReactElement | null {
  const { clock, lifecycle, widgetStore } = device;
  const appearance = useStore(services.preferences, (preferences) => preferences.appearance);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => device.subscribeToChanges(forceRender), [device]);

  function logMood(mood: Mood): void {
    const at = clock.getTime();
    widgetStore.addCheckIn({ id: createId(), mood, at, utcOffset: clock.getUtcOffset(at) });
    // On a phone the app is away while a widget is pressed, and imports when it returns.
    if (lifecycle.getState() === 'active') {
      void services.widgets.reconcile();
    }
  }

  const storedSnapshot = widgetStore.getSnapshot();
  if (storedSnapshot === null) {
    return null;
  }
  const latestCheckIn = widgetStore.getCheckIns().at(-1) ?? storedSnapshot.latestCheckIn;
  const snapshot = { ...storedSnapshot, latestCheckIn };
  return (
    <DeviceContext value={device}>
      <FormatterContext value={createFormatter(device.locale, services.i18n.t)}>
        <ThemeProvider appearance={appearance}>
          <TodayWidgetPreview snapshot={snapshot} />
          <View style={{ gap: 8, marginTop: 8 }}>
            <FocusWidgetPreview snapshot={snapshot} style={{ width: WIDGET_SIZE }} />
            <MoodWidgetPreview
              snapshot={snapshot}
              renderButton={(mood, face) => (
                <button
                  type="button"
                  style={{ all: 'unset', cursor: 'pointer' }}
                  aria-label={snapshot.labels.moodNames[mood - 1]}
                  onClick={() => logMood(mood)}
                >
                  {face}
                </button>
              )}
            />
          </View>
        </ThemeProvider>
      </FormatterContext>
    </DeviceContext>
  );
}

/**
 * The panel is in the document around the app's iframe, and react-native-web copies its styles to
 * another document only for an application root.
 */
function HomeScreenRoot({ device, services }: WidgetsProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const rootTag = containerRef.current;
    document.fonts.forEach((fontFace) => rootTag?.ownerDocument.fonts.add(fontFace));
    AppRegistry.registerComponent(APP_KEY, () => HomeScreen);
    // Unlike React Native's, the function of react-native-web returns the root.
    const runApplication = AppRegistry.runApplication.bind(AppRegistry) as unknown as (
      appKey: string,
      parameters: object,
    ) => { unmount(): void };
    const root = runApplication(APP_KEY, { rootTag, initialProps: { device, services } });
    // React cannot unmount a root while it commits another.
    return () => queueMicrotask(() => root.unmount());
  }, [device, services]);
  return <div ref={containerRef} />;
}

export function WidgetsSection({ device, services }: WidgetsProps): ReactElement {
  const waitingCount = device.widgetStore.getCheckIns().length;
  return (
    <Section title="Widgets" status={waitingCount > 0 ? `${waitingCount} to import` : undefined}>
      <HomeScreenRoot device={device} services={services} />
    </Section>
  );
}
