export const learn = {
  level: 'Level {{level}} of {{last}}',
  characters: 'Characters {{characters}}',
  lastPassed: 'Level {{last}} passed',
  courseProgress: 'Levels passed',
  streak: 'Day streak',
  totalXp: 'Total XP',
  xpToday: 'XP today',
  start: 'Start lesson',
  places: { Path: 'Path', Practice: 'Practice', Progress: 'Progress' },
  known: 'Your characters, by ear',
  hearKnown: 'Hear {{char}}, {{mastery}}',
  recent: 'Recent sessions',
  firstLesson: 'Your first lesson takes about 3 minutes.',
  howItWorks:
    'Turn your sound on. A Lesson plays a character for you to key back, and 90% adds the next one. Listen, Send and Words teach you to read and send them. If you know Morse already, start in Practice.',
} as const;
