import { courseAfter, NO_COURSE } from '@/core/course/course';
import { INITIAL_SETTINGS } from '@/core/records/settings';
import type { Repository } from '@/services/storage/repository';

/** The repository as plain arrays and objects. */
export function createMemoryRepository(): Repository {
  let settings = INITIAL_SETTINGS;
  let course = NO_COURSE;
  let messages = [];
  return {
    settings: async () => settings,
    saveSettings: async (next) => void (settings = next),
    course: async () => course,
    saveSession: async (record) => void (course = courseAfter(course, record)),
    resetCourse: async () => void (course = NO_COURSE),
    messages: async (count) => messages.slice(0, count),
    addMessage: async (message) => void messages.unshift(message),
    deleteMessage: async (id) =>
      void (messages = messages.filter((message) => message.id !== id)),
  };
}
