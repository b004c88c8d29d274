export const aiPlan = {
  generate: 'Generate AI plan',
  title: 'AI plan',
  madeOnDevice: 'Made on this phone, without your journal, notes or health data.',
  unavailable: {
    unsupported: 'Not supported on this device',
    systemOff: 'Turn on system AI',
    language: 'Language not supported',
    downloading: 'The AI model is still downloading',
  },
  advice: {
    unsupported: 'This phone can’t run AI plans. “Build my plan” works on every phone.',
    systemOff: 'Turn on Apple Intelligence in your phone’s settings, then come back.',
    language: 'Your phone’s AI doesn’t support its current language yet.',
    downloading: 'Your phone is still downloading its AI model. Try again in a little while.',
  },
  progress: {
    title: 'Planning your day…',
    message: 'Your phone is weighing your tasks and recent moods. Nothing leaves it.',
  },
  failed: {
    title: 'Couldn’t build a plan — try again',
    message: 'Your current plan hasn’t changed.',
    retry: 'Try again',
    usePlanner: 'Build without AI',
  },
} as const;
