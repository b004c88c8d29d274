import { format } from 'node:util';

// react-native-sortables passes dependency arrays, which only the web build of Reanimated reads.
const LIBRARY_WARNING = '[Reanimated] Dependencies should only be used on the web';

// Collected and thrown after the test: an error thrown by `console.error` itself could be caught.
const messages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]): void => {
    const message = format(...values);
    if (!message.startsWith(LIBRARY_WARNING)) {
      messages.push(`console.${level}: ${message}`);
    }
  };
}

function assertNoMessages(): void {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
  }
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
