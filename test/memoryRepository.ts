import { courseAfter, KEPT, NO_COURSE } from '@/core/course/course';
import { INITIAL_SETTINGS } from '@/core/records/settings';
import type { Repository } from '@/services/storage/repository';

const newest = (list, count) => list.slice(-count).reverse();

/** The repository as plain arrays and objects. */
export function createMemoryRepository(): Repository {
  let settings = INITIAL_SETTINGS;
  let course = NO_COURSE;
  let sessions = [];
  /** By `seq`, with a hole where one was deleted. */
  let slots = [];
  const messages = () => slots.filter(Boolean);
  return {
    settings: async () => settings,
    saveSettings: async (next) => void (settings = next),
    course: async () => course,
    async saveSession(record) {
      if (sessions.some(({ id }) => id === record.session.id)) return;
      sessions = [
        ...sessions,
        { ...record.session, attempts: record.attempts },
      ];
      course = courseAfter(course, record);
    },
    resetCourse: async () => void ([course, sessions] = [NO_COURSE, []]),
    messages: async (count) => newest(messages(), count),
    async addMessage(message) {
      if (messages().at(-1)?.text !== message.text) slots.push(message);
    },
    async deleteMessage(id) {
      const seq = slots.findIndex((message) => message?.id === id);
      return seq < 0 ? null : { ...slots.splice(seq, 1, null)[0], seq };
    },
    restoreMessage: async ({ seq, ...message }) => void (slots[seq] = message),
    async readAll() {
      const { progress, stats, bests, days } = course;
      return {
        settings,
        progress,
        stats,
        bests,
        days,
        messages: messages(),
        sessions,
      };
    },
    async replaceAll(backup) {
      const { progress, stats, bests, days } = backup;
      ({ settings, sessions } = backup);
      slots = [...backup.messages];
      const copies = sessions.filter(({ kind }) => kind === 'copyWords');
      course = {
        progress,
        stats,
        bests,
        sessions: newest(sessions, KEPT.sessions),
        copies: newest(copies, KEPT.copies),
        days: newest(days, KEPT.days),
      };
    },
    isDamaged: async () => false,
  };
}
