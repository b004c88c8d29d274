export const plus = {
  title: 'Evenlark Plus',
  tagline: 'A plan that fits how you feel today.',
  features: {
    aiPlans: { title: 'AI daily plans', subtitle: 'Made privately on your phone' },
    focusWidget: { title: 'Daily Focus widget', subtitle: 'The one thing to do next' },
    moodWidget: { title: 'Mood Check-ins widget', subtitle: 'Log a mood from your Home Screen' },
  },
  aiUnavailable: {
    unsupported: 'This phone can’t run AI plans',
    systemOff: 'Needs system AI, which is off on this phone',
    language: 'AI plans don’t support this phone’s language',
    downloading: 'Ready once system AI has downloaded',
  },
  sample: {
    focusLabel: 'Daily Focus',
    focusTitle: 'Draft the quarterly review',
    focusDue: 'Due {{time}}',
  },
  periods: {
    week: 'a week · cancel any time',
    month: 'a month · cancel any time',
    year: 'a year · cancel any time',
  },
  renewalTerms:
    'Renews automatically unless you cancel at least 24 hours before the period ends. Your data stays yours if Plus ends.',
  loadingPrice: 'Getting the price…',
  priceUnavailable: 'Couldn’t get the price from the store.',
  storeUnavailable: 'Plus can’t be bought on Android',
  storeUnavailableDetail: 'Everything else in Evenlark is free, including “Build my plan”.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  privacy: 'Privacy',
  terms: 'Terms',
  purchaseStatuses: {
    pending: 'Waiting for approval. Plus starts as soon as your purchase is approved.',
    failed: 'The purchase didn’t go through. Please try again.',
  },
  restoreStatuses: {
    restored: 'Plus is restored.',
    nothingToRestore: 'No Plus subscription was found for this store account.',
    failed: 'Couldn’t reach the store. Check your connection and try again.',
  },
  welcome: { title: 'You have Plus', message: 'Thank you for supporting Evenlark.' },
  settings: {
    buy: 'Buy Plus',
    buyDetail: 'AI daily plans and two more widgets',
    unavailableDetail: 'Not available on Android',
    active: 'Plus is active',
    activeUntil: 'Current period ends {{date}}',
    restore: 'Restore purchase',
    manage: 'Manage subscription',
  },
} as const;
