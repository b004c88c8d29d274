export const dataTransfer = {
  settings: {
    import: 'Import or restore',
    export: 'Back up or export',
  },
  sources: {
    daylio: {
      name: 'Daylio',
      result: 'Moods become check-ins',
      steps:
        'In Daylio, open More, choose Export Entries and then CSV. Save the file to this phone.',
    },
    dayOne: {
      name: 'Day One',
      result: 'Entries join your journal',
      steps:
        'In Day One, open Settings, choose Import/Export and export as JSON. Save the zip to this phone. There’s no need to unpack it.',
    },
    todoist: {
      name: 'Todoist',
      result: 'Each project becomes a category',
      steps:
        'In Todoist on the web, open a project’s menu and export it as CSV. Or download a backup from Settings, which holds every project in one zip.',
    },
    backup: {
      name: 'Evenlark backup',
      result: 'Brings back what’s missing',
      steps:
        'Choose a backup that you made with “Back up or export”. It adds what’s missing or deleted, and never changes or removes what’s here.',
    },
  },
  import: {
    title: 'Import',
    heading: 'Bring your history',
    message:
      'Choose a file and check what’s in it before anything is added. It’s read on this phone.',
    worksWith: 'Works with',
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    reading: 'Reading your file…',
    readingMessage: 'Nothing is added until you say so.',
    writing: 'Adding your history…',
    writingMessage: 'Keep Evenlark open. If you cancel, nothing is added.',
    percentage: '{{percentage}}%',
    cancelled: 'Cancelled. Nothing was added.',
    writeFailed: 'Couldn’t save, so nothing was added',
    writeFailedDetail: 'Free up some space and try again.',
  },
  preview: {
    dateRange: '{{start}} to {{end}}',
    adds: 'Will be added',
    restores: 'Will be restored',
    nothingNew: 'Nothing new to add',
    nothingNewMessage: 'Your data stays as it is.',
    moods: 'Match your moods',
    moodsMessage: 'These names are your own. Choose the face that fits each one.',
    moodUses_one: '{{count, number}} check-in',
    moodUses_other: '{{count, number}} check-ins',
    omitted: 'Will be left out',
    adjusted: 'Good to know',
    present: 'Already in Evenlark',
    deleted: 'Deleted since your last import',
    media: 'Photos and other attachments',
    mediaDetail: 'Evenlark holds text only. Keep your Day One export, so that you don’t lose them.',
    import: 'Import',
    restore: 'Restore',
    unmatchedMoods_one: 'Match {{count}} more mood',
    unmatchedMoods_other: 'Match {{count}} more moods',
  },
  collections: {
    checkIns: 'Check-ins',
    journalEntries: 'Journal entries',
    tasks: 'Tasks',
    categories: 'Categories',
    plans: 'Daily plans',
    planItems: 'Plan items',
  },
  result: {
    imported: 'Your history is here',
    restored: 'Your backup is restored',
    message: 'Importing it again adds nothing twice.',
    keepExport: 'Keep your Day One export',
    keepExportDetail_one: 'Its attachment wasn’t imported.',
    keepExportDetail_other: 'Its {{count, number}} attachments weren’t imported.',
    open: {
      timeline: 'Open Timeline',
      journal: 'Open Journal',
      tasks: 'Open Tasks',
      today: 'Open Today',
    },
  },
  position: {
    line: 'Line {{number}}',
    item: 'Item {{number}}',
    more: '{{positions}} and {{count, number}} more',
  },
  warnings: {
    brokenQuotes: {
      title: 'Unmatched quotation mark',
      detail: 'These rows can’t be split into columns. Fix the quotation marks and import again.',
    },
    extraCells: {
      title: 'Too many columns',
      detail:
        'These rows have more cells than the header. Put text with commas in quotation marks and import again.',
    },
    unreadableDate: {
      title: 'Unreadable date',
      detail: 'Write these dates like 2024-03-31 and import again.',
    },
    unreadableTime: {
      title: 'Unreadable time',
      detail: 'Write these times like 14:30 or 2:30 pm and import again.',
    },
    missingMood: {
      title: 'No mood',
      detail: 'Every check-in needs a mood. Add one and import again.',
    },
    missingTitle: {
      title: 'No title',
      detail: 'Every task needs a title. Add one and import again.',
    },
    unknownRowType: {
      title: 'Unknown kind of row',
      detail: 'The TYPE column must say task, section or note.',
    },
    orphanComment: {
      title: 'Comment without a task',
      detail: 'These comments have no task above them to belong to.',
    },
    emptySection: {
      title: 'Empty section',
      detail: 'A section’s name is kept in the notes of its tasks, and these have none.',
    },
    notesTooLong: {
      title: 'Notes too long',
      detail:
        'A task’s notes hold up to {{maxNotesLength, number}} characters, comments included. Shorten these and import again.',
    },
    emptyEntry: {
      title: 'Empty entry',
      detail: 'These entries have no text, tags or attachments.',
    },
    invalidRecord: {
      title: 'Damaged item',
      detail: 'The item or field named below is missing or isn’t valid.',
    },
    duplicateRecord: {
      title: 'In the file twice',
      detail: 'Only the first copy of each is imported.',
    },
    ignoredColumn: {
      title: 'Unknown column',
      detail: 'Evenlark has no place for these columns. The rest of each row is imported.',
    },
    ignoredFile: {
      title: 'Other file in the zip',
      detail:
        'These files aren’t in the same format as the rest. Unpack the zip to import them separately.',
    },
    damagedCharacters: {
      title: 'Unreadable characters',
      detail:
        'Some letters will show as �. To keep them, save the file as UTF-8 and choose it again before you import.',
    },
    longNote: {
      title: 'Long notes go to your journal',
      detail:
        'A check-in note holds {{maxNoteLength, number}} characters. Each longer one becomes a journal entry linked to its check-in.',
    },
    extraActivities: {
      title: 'Some activities go in the note',
      detail:
        'A check-in holds {{maxTagCount}} influences of up to {{maxTagLength}} characters. The others are kept in its note.',
    },
    splitEntry: {
      title: 'Very long entries are split',
      detail: 'Each one becomes several entries on the same day, with all of its text.',
    },
    longTitle: {
      title: 'Long titles continue in notes',
      detail: 'A title holds {{maxTitleLength}} characters. The rest starts the task’s notes.',
    },
    longCategoryName: {
      title: 'Project name is shortened',
      detail: 'A category’s name holds {{maxCategoryLength}} characters.',
    },
    detailedSubtask: {
      title: 'Some subtasks become tasks',
      detail:
        'Simple subtasks become checklist steps. These don’t fit a checklist, so each is a task that names its parent.',
    },
    unreadableDueDate: {
      title: 'Some dates are kept as notes',
      detail: 'Evenlark couldn’t read these dates or repeats. Each is kept in its task’s notes.',
    },
    ambiguousDueDate: {
      title: 'Unclear dates are kept as notes',
      detail:
        'Either number could be the month. Each date is kept in its task’s notes, or you can write it like 2024-03-04 first.',
    },
    unknownPriority: {
      title: 'Unknown priority',
      detail: 'Priorities run from 1 to 4. These tasks get none.',
    },
    unknownTimeZone: {
      title: 'Unknown time zone',
      detail: 'This phone’s time zone is used instead.',
    },
  },
  errors: {
    title: 'Can’t import this file',
    ambiguousDates:
      'On line {{line}}, “{{value}}” could have the day or the month first. Save the dates like 2024-03-31, or use the original export.',
    damagedArchive:
      'This zip is damaged or incomplete. Export it again, or unpack it and choose the file inside.',
    damagedJson: 'This file is damaged or incomplete. Export it again.',
    duplicateColumn:
      'Line {{line}} names the column “{{value}}” twice. Remove or rename one of them.',
    emptyFile: 'This file is empty. Export it again.',
    encryptedArchive: 'This zip has a password. Unpack it and choose the file inside.',
    missingColumn:
      'The header on line {{line}} has no “{{value}}” column. Add it, or use the original export.',
    newerBackup: 'A newer version of Evenlark made this backup. Update the app, then try again.',
    notUtf8: 'This file isn’t saved as UTF-8. In your spreadsheet, save it as “CSV UTF-8”.',
    tooLarge: 'This file has more than {{limit}} MB of text. Export it in smaller parts.',
    tooManyMoods:
      'This file has more than {{limit}} different moods. Check that its mood column holds mood names.',
    tooManyRecords: 'This file has more than {{limit, number}} items. Export it in smaller parts.',
    unknownFormat:
      'Evenlark reads Daylio CSV, Day One JSON or zip, Todoist CSV and its own backups. This file is none of those.',
    readFailed:
      'The file couldn’t be opened. If it’s in cloud storage, download it first and try again.',
  },
  labels: {
    activities: 'Activities: {{value}}',
    assignee: 'Assigned to: {{value}}',
    date: 'Date in Todoist: {{value}}',
    deadline: 'Deadline: {{value}}',
    duration: 'Duration: {{value}}',
    mediaOnly_one: '{{count}} attachment stayed in Day One.',
    mediaOnly_other: '{{count}} attachments stayed in Day One.',
    parentTask: 'Subtask of: {{value}}',
    section: 'Section: {{value}}',
  },
  export: {
    heading: 'Yours to keep',
    message:
      'One file holds your check-ins, journal, tasks and plans, ready to restore on any phone.',
    backup: 'Export a backup',
    readable: 'For other apps',
    journal: { name: 'Journal', format: 'Markdown, for any text editor' },
    tasks: { name: 'Tasks', format: 'CSV, for spreadsheets' },
    checkIns: { name: 'Check-ins', format: 'CSV, for spreadsheets' },
    preparing: 'Preparing…',
    notEncrypted: 'Exported files are not encrypted',
    notEncryptedDetail: 'Anyone who has one can read it, so keep it somewhere private.',
    promptReason: 'Export your data',
    exported: 'Exported',
    notAuthenticated: 'Not exported. Confirm it’s you to export.',
    failed: 'Couldn’t export. Check that your phone has free space.',
  },
} as const;
