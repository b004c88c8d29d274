export const locks = {
  app: {
    title: 'Evenlark is locked',
    message: 'Use your face, fingerprint or passcode.',
    promptReason: 'Unlock Evenlark',
  },
  journal: {
    title: 'Your journal is locked',
    message: 'Unlock it to read and write.',
    promptReason: 'Unlock your journal',
  },
  unlock: 'Unlock',
  failed: 'Unlock failed',
  lockOff: {
    title: 'The lock is off',
    message:
      'This phone no longer has a passcode, so Evenlark can’t lock. Set a passcode, then turn the lock on again in Settings.',
  },
  settings: {
    label: 'Locks',
    promptReason: 'Change your lock settings',
    appLock: 'App lock',
    journalLock: 'Journal lock',
    showContent: 'Show titles in widgets and notifications',
    showContentDetail: 'Includes your latest mood',
    lockJournalNow: 'Lock journal now',
    explanation:
      'Uses your face, fingerprint or passcode, and locks again after you’ve been away for a minute.',
    unavailable: 'Set a passcode on this phone to use the locks.',
    notConfirmed: 'We couldn’t confirm it’s you, so nothing changed.',
  },
} as const;
