export const learn = {
  level: 'Level {{level}} of {{last}}',
  characters: 'Characters {{characters}}',
  courseProgress: 'Course progress',
  streak: 'Day streak',
  totalXp: 'Total XP',
  xpToday: 'XP today',
  start: 'Start lesson',
  known: 'Your characters',
  hearKnown: 'Hear {{char}}, {{mastery}}',
  mastery: { new: 'New', weak: 'Weak', fair: 'Fair', strong: 'Strong' },
  recent: 'Recent lessons',
  firstLesson: 'Your first lesson takes about 3 minutes.',
  howItWorks:
    'Turn your sound on. You hear a character and key it back. Score 90% to add the next one.',
} as const;
