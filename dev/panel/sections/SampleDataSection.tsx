import { useState, type ReactElement } from 'react';
import type { Services } from '../../../src/createServices';
import type { SampleSize } from '../../sampleData/generateSampleData';
import { loadSampleData } from '../../sampleData/loadSampleData';
import { Buttons, Section } from '../controls';

export function SampleDataSection({ services }: { services: Services }): ReactElement {
  const [status, setStatus] = useState('');
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function loadSample(size: SampleSize): Promise<void> {
    setIsLoading(true);
    setErrorMessage('');
    try {
      await loadSampleData(services, {
        size,
        onProgress: (fraction) => setStatus(`loading ${Math.round(fraction * 100)}%`),
      });
      setStatus('loaded');
    } catch (error) {
      setStatus('');
      setErrorMessage(String(error));
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <Section title="Sample data" status={status} isInitiallyOpen>
      <Buttons
        isDisabled={isLoading}
        actions={{
          'A month': () => loadSample('month'),
          'Long titles': () => loadSample('longTitles'),
          'Ten years': () => loadSample('tenYears'),
        }}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Section>
  );
}
