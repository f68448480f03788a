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
    'Longer pauses between characters in Playback. It has no effect on a lesson’s single characters.',
  vibration: 'Vibration',
  vibrationDetail: 'Feel each press of the key.',
  microphone: 'Microphone',
  sensitivity: 'Sensitivity',
  sensitivityDetail:
    'Higher hears fainter signals. Lower shuts out more noise.',
  course: 'Course',
  resetProgress: 'Reset progress',
  reset: {
    title: 'Reset your progress?',
    body: 'Your level, XP, streak and lesson history will be deleted for good. Settings and saved messages stay.',
    keep: 'Cancel',
    destroy: 'Reset',
  },
  about: 'About',
  name: 'Morse Code Learning',
  aboutText:
    'This app works fully offline and collects no data. It has no account and no ads. What the microphone hears is decoded as it arrives and is never recorded.',
} as const;
