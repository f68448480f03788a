import { INITIAL_SETTINGS } from '@/core/records/settings';
import { errorLogText } from '@/services/errorLog';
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

it('goes on paging after a read has failed', async () => {
  jest.spyOn(repository, 'messages').mockRejectedValueOnce(new Error('busy'));
  await loadOlderMessages();
  expect(useNotice.getState().notice.text).toBe('notices.readFailed');
  for (let page = 0; page < 2; page++) await loadOlderMessages();
  expect(useSaved.getState().messages).toHaveLength(30);
  expect(useNotice.getState().notice).toBeNull();
});

it('takes "Could not save" away once a retry has worked, and logs the cause', async () => {
  jest
    .spyOn(repository, 'saveSession')
    .mockRejectedValueOnce(new Error('database is locked'));
  const record = finishLesson({ id: 'two' });
  expect([await saveSession(record), await saveSession(record)]).toEqual([
    false,
    true,
  ]);
  expect(useNotice.getState().notice).toBeNull();
  expect(errorLogText()).toContain('storage.write: Error database is locked');
});

it('undoes deletions one by one, counting a double tap once', async () => {
  const before = useSaved.getState().messages;
  await Promise.all(['27', '27', '29'].map(deleteMessage));
  for (let undo = 0; undo < 2; undo++)
    await useNotice.getState().notice.action.run();
  await new Promise(setImmediate);
  expect(useSaved.getState().messages).toEqual(before);
  expect(useNotice.getState().notice).toBeNull();
});

it('stops writing once a failure turns out to be damage, and still takes settings', async () => {
  jest
    .spyOn(repository, 'addMessage')
    .mockRejectedValue(new Error('malformed'));
  jest.spyOn(repository, 'isDamaged').mockResolvedValue(true);
  await addMessage(message('new'));
  await changeSettings({ tier: 'fast' });
  expect(useSaved.getState()).toMatchObject({
    fault: 'unreadable',
    settings: { tier: 'fast' },
  });
  expect(await repository.settings()).toEqual(INITIAL_SETTINGS);
});
