export const playback = {
  title: 'Playback',
  message: 'Message',
  placeholder: 'Type or paste text, or dots and dashes',
  tooLong:
    'A message holds {{limit}} characters at most. Remove {{over}} to play or save it.',
  refused:
    'That is far too long, so it was not put in. A message holds {{limit}} characters at most.',
  skipped: 'Struck-through characters have no Morse, and are skipped.',
  translation: 'This Morse reads',
  unknownGroups:
    'A marked “?” is a group that is no character. It is played as written.',
  nearlyMorse:
    'This is read as text because of the “{{stray}}”. Written Morse has only dots, dashes, spaces and slashes.',
  copyMorse: 'Copy as Morse',
  repeat: 'Repeat',
  progress: 'Part of the message played',
  timeLeft: '{{time}} left',
  slowed:
    'Without sound it plays at {{wpm}} WPM, the most that these outputs can show.',
  slowFor: {
    torch: 'Slow to {{wpm}} WPM for the torch',
    wholeScreen: 'Slow to {{wpm}} WPM for the whole screen',
  },
  restore: 'Bring back what I typed',
  play: 'Play',
  stop: 'Stop',
  speed: 'Speed',
  saved: 'Saved messages',
  empty: 'No saved messages yet.',
  delete: 'Delete message',
  sources: { keyed: 'Keyed', typed: 'Typed', received: 'Received' },
  outputs: {
    sound: 'Sound',
    vibration: 'Vibration',
    screen: 'Screen',
    torch: 'Torch',
    tooFast: 'Too fast',
    torchDark: 'Torch. Too fast: it stays dark above {{wpm}} WPM',
  },
  silence: {
    volumeZero: 'The volume is at 0, so there is nothing to hear.',
    allOff: 'Sound, vibration and light are all off.',
    restore: 'Turn sound on',
  },
  flashWarning: {
    title: 'The light will flash',
    body: 'Flashing light can set off a seizure in people with photosensitive epilepsy. Leave it off if that may be you, or anyone who will see it.',
    keep: 'Leave it off',
    destroy: 'Turn it on',
  },
  torchTooFast:
    'The torch signals only up to {{wpm}} WPM. Choose a slower speed.',
  torchFailed: 'The torch is not available, so it was switched off.',
} as const;
