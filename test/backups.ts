import type { Backup } from '@/core/backup/backup';
import { rebuildLostSums } from '@/core/backup/rebuild';
import type { Attempt } from '@/core/records/history';
import { NO_PROGRESS } from '@/core/records/progress';
import { INITIAL_SETTINGS } from '@/core/records/settings';

const HOUR_MS = 3_600_000;
const TAUGHT = ['K', 'M'] as const;

function session(index: number): Backup['sessions'][number] {
  const at = new Date(Date.UTC(2020, 0, 1) + 5 * HOUR_MS * index).toISOString();
  const attempts = Array.from({ length: 20 }, (_, position): Attempt => ({
    token: TAUGHT[position % 2],
    skill: index % 2 ? 'read' : 'echo',
    answered: position === 0 ? null : TAUGHT[position % 2],
    answerMs: 400 + ((index * 31 + position * 17) % 900),
    helped: false,
  }));
  return {
    id: `session-${index}`,
    kind: index % 2 ? 'listen' : 'lesson',
    practice: false,
    startedAt: at,
    endedAt: at,
    level: Math.min(35, 1 + Math.floor(index / 20)),
    prompts: 20,
    correct: 19,
    accuracy: 0.95,
    xp: 210,
    errors: { K: 1 },
    overallWpm: null,
    attempts,
  };
}

/** A history of so many sessions, each of 20 attempts. */
export function backupOf(sessions: number, messages = 3): Backup {
  return rebuildLostSums({
    settings: { ...INITIAL_SETTINGS, tier: 'fast' },
    progress: NO_PROGRESS,
    stats: [],
    bests: [],
    days: [],
    messages: Array.from({ length: messages }, (_, index) => ({
      id: `message-${index}`,
      text: `CQ CQ ${index}`,
      source: 'typed',
      createdAt: '2027-01-06T12:00:00.000Z',
    })),
    sessions: Array.from({ length: sessions }, (_, index) => session(index)),
  });
}
