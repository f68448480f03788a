export const key = {
  title: 'Key',
  key: 'Morse key',
  howToKey: 'Tap for a dot\nHold for a dash',
  placeholder: 'What you key appears here.',
  playback: 'Playback',
  backspace: 'Backspace',
  tierChip: 'Keying speed: {{tier}}. Tap to change.',
  ideal: 'Ideal',
  yours: 'Yours',
  dot: 'Dot',
  dash: 'Dash',
  endLetter: 'End letter',
  space: 'Space',
  toggles: {
    keySound: 'Key sound',
    vibration: 'Key vibration',
    keyButtons: 'Dot and Dash buttons',
  },
  hints: {
    dotsReadAsDashes:
      'Your dots are long enough to read as dashes. Tap more briefly.',
    dashesReadAsDots:
      'Your dashes are short enough to read as dots. Hold them longer.',
    lettersRunTogether: 'Your letters run together. Pause longer between them.',
    lettersFallApart: 'Your letters fall apart. Pause less inside each one.',
  },
  switchTo: 'Switch to {{tier}}',
  dismiss: 'Dismiss',
} as const;
