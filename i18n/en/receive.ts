export const receive = {
  title: 'Receive',
  placeholder:
    'Hold the phone near the sound and tap the microphone, or open a recording. The text appears here.',
  unknownPattern: 'unknown pattern',
  latest: 'Latest',
  open: 'Open',
  openRecording: 'Open a recording',
  progress: '{{done}} of {{total}}',
  cancel: 'Cancel',
  start: 'Start listening',
  stop: 'Stop listening',
  speed: 'Speed',
  pitch: 'Pitch',
  hertz: '{{hz}} Hz',
  notKnown: 'not known yet',
  meter: 'Sound level',
  aboveLine: 'Above the line',
  belowLine: 'Below the line',
  sensitivity: 'Sensitivity',
  setTo: 'Set to {{step}}',
  setToSpoken: 'Set to {{step}}: sensitivity',
  status: {
    off: { title: 'Microphone off', body: '' },
    starting: { title: 'Starting', body: '' },
    waiting: { title: 'Microphone on', body: '' },
    receiving: { title: 'Receiving', body: '' },
    tooFast: {
      title: 'Signal too fast',
      body: 'Above 25 WPM some letters may come out wrong.',
    },
    raise: { title: 'Faint signal', body: 'Raise the sensitivity to read it.' },
    lower: {
      title: 'Doubtful letters',
      body: 'Lower the sensitivity to keep other sounds out.',
    },
    notMorse: {
      title: 'A tone, but not Morse',
      body: 'It is not keyed in dots and dashes.',
    },
    idle: {
      title: 'Listening…',
      body: 'No Morse for a while. Move closer if you can hear some.',
    },
    muted: {
      title: 'Listening…',
      body: 'No sound at all. Is the microphone muted or in use?',
    },
    reading: { title: 'Reading the recording', body: '' },
    finished: { title: 'End of the recording', body: '' },
    cancelled: { title: 'Cancelled', body: 'The text so far is kept.' },
    noMorse: {
      title: 'No Morse found',
      body: 'Nothing in this recording is keyed in dots and dashes.',
    },
    tooFaint: {
      title: 'Faint signal',
      body: 'Raise the sensitivity to read the recording again.',
    },
    tooLong: {
      title: 'Recording too long',
      body: 'It is over an hour. Cut it into shorter parts.',
    },
    notSound: {
      title: 'Not a sound file',
      body: 'It holds no sound that this device can read. Choose a WAV, MP3 or M4A recording.',
    },
    unsupported: {
      title: 'Cannot decode this sound',
      body: 'It is damaged, or this browser lacks its format. Save it as a plain WAV and try again.',
    },
    unreadable: {
      title: 'Cannot open the file',
      body: 'The file could not be opened. Save it on this device and try again.',
    },
    damaged: {
      title: 'The recording is damaged',
      body: 'The text up to the damage is kept.',
    },
  },
  faults: {
    denied: {
      title: 'Microphone access is off',
      body: 'Receive needs the microphone to hear Morse. Nothing is recorded or sent. Allow it in settings, or tap the microphone to be asked again.',
    },
    blocked: {
      title: 'Microphone access is off',
      body: 'Receive needs the microphone to hear Morse. Nothing is recorded or sent. Allow it in settings, then come back.',
    },
    missing: {
      title: 'No microphone found',
      body: 'Connect or switch on a microphone, then try again.',
    },
    busy: {
      title: 'The microphone is busy',
      body: 'A call or another app is using it. End that, then try again.',
    },
    lost: {
      title: 'The microphone was lost',
      body: 'It was unplugged or stopped answering. Your text is kept. Tap the microphone to go on.',
    },
    interrupted: {
      title: 'Listening was interrupted',
      body: 'A call or another app took over the sound. Your text is kept. Tap the microphone to go on.',
    },
  },
  openSettings: 'Open settings',
  settingsByHand:
    'Settings cannot be opened from here. In a browser, tap the icon beside the address and allow the microphone. On a phone, find this app in the system settings.',
} as const;
