import type { BrowserContext } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs failed requests, also those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // React Navigation and other libraries use props that only react-native-web deprecates.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that receives each console warning, console error and uncaught error. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', (webError) => {
    const error = webError.error();
    problems.push(error.stack || error.message);
  });
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  return problems;
}
