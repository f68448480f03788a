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
} as const;
