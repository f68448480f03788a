import * as v from 'valibot';

import {
  choice,
  count,
  flag,
  localDate,
  orNull,
  share,
  text,
  token,
} from './fields';
import { level } from './progress';

const EXERCISE_KINDS = [
  'lesson',
  'listen',
  'send',
  'copyWords',
  'sendWords',
] as const;

export type ExerciseKind = (typeof EXERCISE_KINDS)[number];

/** Keying back a sound, naming a sound, and keying a character from memory. */
const SKILLS = ['echo', 'read', 'send'] as const;

export type Skill = (typeof SKILLS)[number];

const measured = orNull(v.pipe(v.number(), v.finite(), v.minValue(0)));

/** One finished exercise. */
export const SessionSchema = v.object({
  id: text,
  kind: choice(EXERCISE_KINDS, 'lesson'),
  /** On characters of the learner's own choice, so it earns no medal. */
  practice: flag(false),
  startedAt: text,
  /** Format 1 did not record it. */
  endedAt: orNull(v.string()),
  level,
  /** In Words, this and `correct` count characters. */
  prompts: count,
  correct: count,
  accuracy: share,
  xp: count,
  /** How often each character was missed. */
  errors: v.fallback(v.record(v.string(), count), {}),
  /** The speed at which Words were copied. */
  overallWpm: measured,
});

export type Session = Readonly<v.InferOutput<typeof SessionSchema>>;

/** One character, asked once. */
export const AttemptSchema = v.object({
  token,
  skill: v.picklist(SKILLS),
  /** Null when it was left out, or keyed as no character. */
  answered: orNull(token),
  answerMs: measured,
  /** It was replayed or shown on request. */
  helped: flag(false),
});

export type Attempt = Readonly<v.InferOutput<typeof AttemptSchema>>;

/** The attempts at one character in one skill, summed. */
export const CharStatSchema = v.pipe(
  v.object({
    char: token,
    skill: v.picklist(SKILLS),
    attempts: count,
    correct: count,
    lastSeen: text,
    /** The last few answers and their times, oldest first. */
    recent: v.fallback(v.array(v.tuple([orNull(token), measured])), []),
    /** The median of the recent times, kept while later answers have none. */
    medianMs: measured,
    /** A Strong character is due `intervalDays` after this day. */
    reviewedOn: orNull(localDate),
    intervalDays: count,
  }),
  v.transform((stat) => ({
    ...stat,
    correct: Math.min(stat.correct, stat.attempts),
  })),
);

export type CharStat = Readonly<v.InferOutput<typeof CharStatSchema>>;

/** The best result of one exercise at one level. */
export const LevelBestSchema = v.object({
  level,
  kind: v.picklist(EXERCISE_KINDS),
  accuracy: share,
});

export type LevelBest = Readonly<v.InferOutput<typeof LevelBestSchema>>;

export const PracticeDaySchema = v.object({ date: localDate, sessions: count });

export type PracticeDay = Readonly<v.InferOutput<typeof PracticeDaySchema>>;
