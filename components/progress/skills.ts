/** The skills that Progress draws, each with its colour. */
export const DRAWN_SKILLS = [
  { skill: 'read', tint: 'accent' },
  { skill: 'send', tint: 'earned' },
] as const;
