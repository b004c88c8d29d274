import { useState, type ReactElement } from 'react';
import { Buttons, Card, Checkbox, Section, type SectionProps } from '../controls';

export function AppSection({ device }: SectionProps): ReactElement {
  const { lifecycle, links, networkMonitor, sharing } = device;
  const [url, setUrl] = useState('evenlark://check-in');
  const copiedText = sharing.getCopiedText();
  const sharedText = sharing.listSharedTexts().at(-1);
  const status = lifecycle.getState() + (networkMonitor.isOnline() ? '' : ' · offline');

  return (
    <Section title="App" status={status} isInitiallyOpen>
      <label>
        Deep link
        <input value={url} onChange={(event) => setUrl(event.target.value)} />
      </label>
      <Buttons
        actions={{
          Background: lifecycle.enterBackground,
          Foreground: lifecycle.enterForeground,
          'Open link': () => links.openUrl(url),
        }}
      />
      <Checkbox
        label="Network reported online"
        isChecked={networkMonitor.isOnline()}
        onChange={networkMonitor.setOnline}
      />
      {copiedText && <Card title="Clipboard" detail={copiedText} />}
      {sharedText && <Card title="Share sheet" detail={sharedText} />}
    </Section>
  );
}
