export const playback = {
  title: 'Playback',
  message: 'Message',
  placeholder: 'Type or paste letters and digits',
  tooLong:
    'A message holds {{limit}} characters at most. Remove {{over}} to play or save it.',
  skipped:
    'Struck-through characters are skipped. Only A to Z and 0 to 9 are sent.',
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
