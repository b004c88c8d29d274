export const search = {
  placeholders: {
    all: 'Search everything',
    task: 'Search tasks',
    checkIn: 'Search check-ins',
    journalEntry: 'Search journal',
  },
  kinds: { all: 'All', task: 'Tasks', checkIn: 'Check-ins', journalEntry: 'Journal' },
  captions: {
    openTask: 'Open task',
    task: 'Completed · {{date}}',
    checkIn: 'Check-in · {{date}}',
    journalEntry: 'Journal · {{date}}',
  },
  start: {
    title: 'Find anything',
    message: 'Search your tasks, check-ins and journal. It all stays on this phone.',
  },
  noResults: {
    title: 'No matches',
    message: 'Check the spelling, or try fewer words.',
  },
  locked: 'Your journal is locked, so it isn’t searched.',
} as const;
