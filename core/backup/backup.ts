import type {
  Attempt,
  CharStat,
  LevelBest,
  PracticeDay,
  Session,
} from '@/core/records/history';
import type { SavedMessage } from '@/core/records/message';
import type { Progress } from '@/core/records/progress';
import type { Settings } from '@/core/records/settings';

interface Listed {
  readonly stats: CharStat;
  readonly bests: LevelBest;
  readonly days: PracticeDay;
  readonly messages: SavedMessage;
  readonly sessions: Session & { readonly attempts: readonly Attempt[] };
}

export type ListName = keyof Listed;

/** Everything that is stored. Messages and sessions run from oldest to newest. */
export type Backup = {
  readonly settings: Settings;
  readonly progress: Progress;
} & { readonly [Name in ListName]: readonly Listed[Name][] };

/** Hears how much of a long job is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

const KEY_OF: { [Name in ListName]: (record: Listed[Name]) => string } = {
  stats: ({ skill, char }) => skill + char,
  bests: ({ kind, level }) => kind + level,
  days: ({ date }) => date,
  messages: ({ id }) => id,
  sessions: ({ id }) => id,
};

/** A filter that passes each key once, as the list's table would. */
export function firstOfItsKey<Name extends ListName>(
  list: Name,
): (record: Listed[Name]) => boolean {
  const seen = new Set<string>();
  return (record) => seen.size < seen.add(KEY_OF[list](record)).size;
}

/** Enough to tell one backup from another. */
export interface Summary {
  readonly level: number;
  readonly totalXp: number;
  readonly sessions: number;
  readonly messages: number;
  readonly lastActiveDate: string | null;
}

export function summaryOf({ progress, sessions, messages }: Backup): Summary {
  return {
    level: progress.level,
    totalXp: progress.totalXp,
    sessions: sessions.length,
    messages: messages.length,
    lastActiveDate: progress.lastActiveDate,
  };
}
