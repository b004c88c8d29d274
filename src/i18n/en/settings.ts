export const settings = {
  title: 'Settings',
  sections: {
    connections: 'Connections',
    appearance: 'Appearance',
    data: 'Your data',
    about: 'About',
  },
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  widgets: 'Widgets',
  recentlyDeleted: 'Recently deleted',
  version: 'Version {{version}}',
  tagline: 'Tasks, moods and a journal that stay yours.',
  documents: {
    privacy: {
      title: 'Privacy',
      summary: 'Evenlark has no ads, no analytics and no tracking. What you write stays yours.',
      sections: [
        {
          heading: 'On your phone',
          text: 'Tasks, plans, check-ins and your journal are stored on this phone, protected by its own encryption and included in its backups. With sync off, Evenlark contacts no server of its own.',
        },
        {
          heading: 'If you turn on sync',
          text: 'Everything is encrypted on your phone first, with a recovery key that only you hold. The server keeps your email address, your sign-ins, and each record’s identifier, type, size and times of change. It can’t read what you wrote. Your journal syncs only if you turn on its own switch.',
        },
        {
          heading: 'AI plans',
          text: 'Plans are made by the model on your phone. It sees your open tasks’ titles, categories, priorities, effort and due dates, and your recent moods, feelings and influences. It never sees your journal, your notes or Health readings.',
        },
        {
          heading: 'Health',
          text: 'If you connect Health, your latest State of Mind reading is shown in the Timeline. It’s never saved, synced or exported.',
        },
        {
          heading: 'Purchases',
          text: 'The App Store handles Plus. Evenlark learns only whether your subscription is active and when it ends.',
        },
        {
          heading: 'Leaving',
          text: 'You can export everything, or delete it from this phone and from the sync server, in Settings at any time.',
        },
      ],
    },
    terms: {
      title: 'Terms of use',
      summary: 'Everything you put in Evenlark belongs to you, with or without Plus.',
      sections: [
        {
          heading: 'Evenlark Plus',
          text: 'Plus is a subscription, charged to your App Store account at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the current period ends. You can cancel in your App Store settings, and refunds are handled by the App Store.',
        },
        {
          heading: 'When Plus ends',
          text: 'You keep all of your data and every plan you’ve made. Only new AI plans and the two Plus widgets lock.',
        },
        {
          heading: 'AI plans',
          text: 'AI plans need a supported phone and language, with system AI turned on. They are suggestions, and can be wrong.',
        },
        {
          heading: 'Your recovery key',
          text: 'Nobody can reset your recovery key or read your synced data without it. Keep it somewhere safe.',
        },
        {
          heading: 'Not medical advice',
          text: 'Evenlark helps you reflect. It doesn’t diagnose or treat anything. If you’re struggling, please talk to someone you trust, a doctor or your local emergency service.',
        },
      ],
    },
  },
} as const;
