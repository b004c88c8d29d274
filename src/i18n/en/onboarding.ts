export const onboarding = {
  panels: {
    tasks: {
      title: 'A day that fits',
      message:
        'Capture tasks as you think of them, then choose a few for today. Effort points keep the plan kind.',
    },
    checkIn: {
      title: 'Notice how you feel',
      message: 'Check in with one tap. Over time you’ll see what goes with your better days.',
    },
    journal: {
      title: 'Write, just for you',
      message:
        'Your journal stays on this phone unless you choose encrypted sync. No ads and no tracking.',
    },
  },
  progress: 'Step {{step}} of {{stepCount}}',
  skip: 'Skip',
  start: 'Get started',
  signIn: 'I already use Evenlark',
  import: 'Import from another app',
  startup: {
    failed: {
      title: 'Evenlark couldn’t open your data',
      message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
    },
    databaseTooNew: {
      title: 'Please update Evenlark',
      message:
        'Your data was saved by a newer version. It’s safe, and will open once you update the app.',
    },
  },
} as const;
