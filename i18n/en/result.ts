export const result = {
  title: 'Result',
  correct: '{{correct}} / {{prompts}} correct',
  earned: 'Earned',
  streak: 'Day streak',
  standings: {
    unlocked: {
      title: 'Level unlocked',
      body: 'Level {{level}} adds {{char}}.',
    },
    passedAgain: {
      title: 'Passed again',
      body: 'Level {{level}} is waiting for you.',
    },
    passed: {
      title: 'Well done',
      body: 'That is {{pass}} or more, with its bonus.',
    },
    failed: {
      title: 'Keep practising',
      body: 'The pass mark is {{pass}}.',
    },
  },
  masteredTitle: 'Now Strong',
  faster: {
    title: 'Ready for more speed',
    body: 'You have passed twice at {{wpm}} WPM.',
    action: 'Go to {{wpm}} WPM',
  },
  speedTitle: 'Speed from now on',
  missedTitle: 'Missed: tap to hear',
  missed: '{{times}}× missed',
  continue: 'Continue',
  retry: 'Retry',
  notSaved: 'This result is not saved yet.',
  saveAgain: 'Save again',
  leave: {
    title: 'Leave without saving?',
    body: 'This exercise will not count.',
    keep: 'Stay',
    destroy: 'Leave',
  },
} as const;
