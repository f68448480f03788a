import { localDateOf } from '@/core/course/calendar';
import { statsAfter } from '@/core/course/charStats';
import { LAST_LEVEL } from '@/core/course/curriculum';
import type { StatsByToken } from '@/core/course/mastery';
import { FORMS } from '@/core/course/plan';
import { passes } from '@/core/course/scoring';
import { creditDay } from '@/core/course/streak';
import type { Skill } from '@/core/records/history';
import { NO_PROGRESS } from '@/core/records/progress';

import { firstOfItsKey, type Backup } from './backup';

type Sums = Pick<Backup, 'progress' | 'stats' | 'bests' | 'days'>;

function sumsOf(sessions: Backup['sessions']): Sums {
  let progress = NO_PROGRESS;
  let level = NO_PROGRESS.level;
  const stats = new Map<Skill, StatsByToken>();
  const days = new Map<string, number>();
  for (const session of sessions) {
    const endedAt = new Date(session.endedAt ?? session.startedAt);
    if (Number.isNaN(endedAt.getTime())) continue;
    const date = localDateOf(endedAt);
    const { skill } = FORMS[session.kind];
    const before = stats.get(skill) ?? new Map();
    stats.set(skill, statsAfter(before, session.attempts, endedAt));
    days.set(date, (days.get(date) ?? 0) + 1);
    progress = creditDay(progress, date, session.xp);
    if (session.kind === 'lesson') {
      level = Math.max(level, session.level + Number(passes(session.accuracy)));
    }
  }
  return {
    progress: { ...progress, level: Math.min(level, LAST_LEVEL) },
    stats: [...stats.values()].flatMap((byToken) => [...byToken.values()]),
    bests: sessions
      .filter(({ practice }) => !practice)
      .map(({ level, kind, accuracy }) => ({ level, kind, accuracy }))
      .sort((a, b) => b.accuracy - a.accuracy),
    days: [...days].map(([date, count]) => ({ date, sessions: count })),
  };
}

/** Where damage took a sum, works it out again from the sessions that are left. */
export function rebuildLostSums(rescued: Backup): Backup {
  const sums = sumsOf(rescued.sessions);
  return {
    ...rescued,
    progress:
      rescued.progress === NO_PROGRESS ? sums.progress : rescued.progress,
    stats: [...rescued.stats, ...sums.stats].filter(firstOfItsKey('stats')),
    bests: [...rescued.bests, ...sums.bests].filter(firstOfItsKey('bests')),
    days: [...rescued.days, ...sums.days].filter(firstOfItsKey('days')),
  };
}
