import { NO_PROGRESS } from '@/core/records/progress';
import { INITIAL_SETTINGS } from '@/core/records/settings';
import {
  RECENT_SESSIONS,
  type Repository,
} from '@/services/storage/repository';

/** The repository as plain arrays and objects. */
export function createMemoryRepository(): Repository {
  let settings = INITIAL_SETTINGS;
  let progress = NO_PROGRESS;
  let sessions = [];
  let stats = {};
  let messages = [];
  const without = (list, id) => list.filter((item) => item.id !== id);
  const repository: Repository = {
    settings: async () => settings,
    saveSettings: async (next) => void (settings = next),
    course: async () => ({
      progress,
      stats: Object.keys(stats)
        .sort()
        .map((char) => stats[char]),
      sessions: sessions.slice(0, RECENT_SESSIONS),
      highestPlayed: Math.max(0, ...sessions.map(({ level }) => level)),
    }),
    async saveLesson(record) {
      progress = record.progress;
      sessions = [record.session, ...without(sessions, record.session.id)];
      for (const stat of record.stats) stats[stat.char] = stat;
      return repository.course();
    },
    async resetCourse() {
      [progress, sessions, stats] = [NO_PROGRESS, [], {}];
      return repository.course();
    },
    messages: async (count) => messages.slice(0, count),
    addMessage: async (message) => void messages.unshift(message),
    deleteMessage: async (id) => void (messages = without(messages, id)),
  };
  return repository;
}
