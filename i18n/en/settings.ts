export const settings = {
  title: 'Settings',
  sound: 'Sound',
  preview: 'Tap one to hear it.',
  frequency: 'Tone frequency',
  hertz: '{{hz}} Hz',
  volume: 'Volume',
  keying: 'Keying',
  tier: 'Keying speed',
  tierDetail: 'Lessons and the key run at {{wpm}} WPM.',
  farnsworthDetail:
    'Longer pauses between characters in Playback. It has no effect on a lesson’s single characters, and Words have a speed of their own.',
  vibration: 'Vibration',
  vibrationDetail: 'Feel each press of the key.',
  wordsSpeed: 'Speed of Words',
  microphone: 'Microphone',
  sensitivity: 'Sensitivity',
  sensitivityDetail:
    'Higher hears fainter signals. Lower shuts out more noise.',
  data: 'Your data',
  backup: 'Backup',
  backupDetail:
    'One file holds your progress, history, messages and settings. Keep it safe, or take it to a new phone.',
  export: 'Export…',
  import: 'Import…',
  startFresh: 'Start fresh…',
  jobs: {
    exporting: 'Exporting',
    checking: 'Checking the file',
    reading: 'Reading what is here',
    writing: 'Saving',
  },
  questions: {
    replace: {
      title: 'Replace what is here?',
      body: 'The file’s progress, messages and settings take the place of yours.',
      keep: 'Cancel',
      destroy: 'Replace',
    },
    replaceFaulty: {
      title: 'Go on from this backup?',
      body: 'The file that would not open is kept aside on this device.',
      keep: 'Cancel',
      destroy: 'Replace',
    },
    startFresh: {
      title: 'Start fresh with this?',
      body: 'This is what could be read. The old file is kept aside on this device.',
      keep: 'Cancel',
      destroy: 'Start fresh',
    },
  },
  summary: {
    now: 'Here now',
    readable: 'Readable',
    file: 'In the file',
    level: 'Level',
    totalXp: 'XP',
    sessions: 'Sessions',
    messages: 'Messages',
    lastActiveDate: 'Last active',
    never: 'None',
  },
  imported: 'Imported.',
  importUndone: 'Everything is as it was before.',
  startedFresh: 'Saving works again. The old file is kept aside.',
  exportFailed: 'Could not export.',
  importFailed: 'Could not import. Nothing was changed.',
  undoFailed: 'Could not undo the import.',
  freshFailed: 'Could not start fresh. Nothing was changed.',
  refusals: {
    tooLarge:
      'Not imported: the file is too large. A backup has at most {{limit}} MB.',
    foreign:
      'Not imported: this is not a backup from this app, which is JSON in UTF-8.',
    cutShort:
      'Not imported: the file is cut short or damaged. Export or copy it again.',
    newerVersion:
      'Not imported: a newer version made this file. Update the app first.',
    invalid: 'Not imported: the file is damaged at {{path}}.',
  },
  resetProgress: 'Reset progress',
  reset: {
    title: 'Reset your progress?',
    body: 'Your level, XP, streak, medals and history will be deleted for good. Settings and saved messages stay.',
    keep: 'Cancel',
    destroy: 'Reset',
  },
  about: 'About',
  name: 'Morse Code Learning',
  aboutText:
    'This app works fully offline and collects no data. It has no account and no ads. What the microphone hears is decoded as it arrives and is never recorded.',
  errorLog: 'Error log',
  errorLogDetail:
    'The last errors, for a bug report. It holds none of your text, and is never sent.',
  copyErrorLog: 'Copy error log',
  noErrors: 'No errors.',
} as const;
