export const receive = {
  title: 'Receive',
  placeholder: 'Morse that the microphone hears is written here.',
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
  status: {
    off: {
      title: 'Microphone off',
      body: 'Hold the phone near the sound and tap the microphone. Pitch and speed are found for you.',
    },
    starting: {
      title: 'Starting',
      body: 'Allow the microphone if you are asked.',
    },
    waiting: {
      title: 'Microphone on',
      body: 'Only sound above the dashed line is read.',
    },
    receiving: {
      title: 'Receiving',
      body: 'Gold bars are the dots and dashes that were read.',
    },
    tooFast: {
      title: 'Signal too fast',
      body: 'Above 25 WPM some letters may come out wrong.',
    },
    faint: {
      title: 'Faint signal',
      body: 'A tone stays just under the line. Raise the sensitivity.',
    },
    idle: {
      title: 'Listening…',
      body: 'No Morse for a while. Move closer if you can hear some.',
    },
    muted: {
      title: 'Listening…',
      body: 'No sound at all. Is the microphone muted or in use?',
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
