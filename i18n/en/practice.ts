export const practice = {
  exercise: 'Exercise',
  details: {
    listen: 'Hear a character, and tap it.',
    send: 'See a character, and key it from memory.',
    copyWords: 'Hear groups, words and call signs, and type them.',
    sendWords: 'See groups, words and call signs, and key them.',
  },
  characters: 'Characters',
  picked: 'Characters: {{count}} picked',
  sets: {
    letters: 'Letters',
    digits: 'Digits',
    punctuation: 'Punctuation',
    prosigns: 'Prosigns',
  },
  add: 'Add {{set}}',
  remove: 'Remove {{set}}',
  myLevel: 'My level',
  none: 'None',
  start: 'Start practice',
  tooFew_one: 'Pick a character.',
  tooFew_other: 'Pick at least {{count}} characters.',
} as const;
