import { INITIAL_SETTINGS } from '@/core/records/settings';
import { finishLesson } from '@/test/lessons';
import { createMemoryRepository } from '@/test/memoryRepository';

import { hideNotice, useNotice } from './notice';
import {
  addMessage,
  changeSettings,
  deleteMessage,
  loadOlderMessages,
  loadSaved,
  resetCourse,
  saveSession,
  useSaved,
} from './saved';

const message = (id) => ({ id, text: id, source: 'keyed', createdAt: '' });
let repository;

beforeEach(async () => {
  repository = createMemoryRepository();
  await repository.saveSession(finishLesson());
  for (let i = 0; i < 30; i++) await repository.addMessage(message(`${i}`));
  await loadSaved(repository);
  await new Promise(setImmediate);
  hideNotice();
});

it.each([
  ['saveSettings', () => changeSettings({ tier: 'fast' })],
  ['saveSession', () => saveSession(finishLesson({ id: 'two' }))],
  ['resetCourse', resetCourse],
  ['addMessage', () => addMessage(message('new'))],
  ['deleteMessage', () => deleteMessage('29')],
])(
  'shows a short error and keeps the old state when %s fails',
  async (write, attempt) => {
    const before = useSaved.getState();
    jest.spyOn(repository, write).mockRejectedValue(new Error('disk full'));
    await attempt();
    expect(useSaved.getState()).toEqual(before);
    expect(useNotice.getState().notice.text).toBe('notices.writeFailed');
  },
);

it('applies settings at once, and falls back to what is stored when two writes fail', async () => {
  jest
    .spyOn(repository, 'saveSettings')
    .mockRejectedValue(new Error('disk full'));
  const writes = [
    changeSettings({ tier: 'fast' }),
    changeSettings({ volume: 0.1 }),
  ];
  expect(useSaved.getState().settings).toMatchObject({
    tier: 'fast',
    volume: 0.1,
  });
  await Promise.all(writes);
  expect(useSaved.getState().settings).toEqual(INITIAL_SETTINGS);
});

it('reads messages a page at a time, down to the oldest', async () => {
  expect(useSaved.getState().messages.length).toBeLessThan(30);
  for (let page = 0; page < 5; page++) await loadOlderMessages();
  expect(useSaved.getState().messages).toHaveLength(30);
});
