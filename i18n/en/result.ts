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
    courseComplete: {
      title: 'Course complete',
      body: 'You know every letter and digit. Lessons go on, to keep them fresh.',
    },
    failed: {
      title: 'Keep practising',
      body: 'A lesson is passed at {{pass}}.',
    },
  },
  missedTitle: 'Missed: tap to hear',
  missed: '{{times}}× missed',
  continue: 'Continue',
  retry: 'Retry',
  notSaved: 'This result is not saved yet.',
  saveAgain: 'Save again',
  leave: {
    title: 'Leave without saving?',
    body: 'This lesson will not count.',
    keep: 'Stay',
    destroy: 'Leave',
  },
} as const;
