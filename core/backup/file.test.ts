import { readFileSync } from 'node:fs';

import { backupOf } from '@/test/backups';

import { backupFile, parseBackup } from './file';

const backup = backupOf(3);
const { name, text } = backupFile(backup, new Date(2027, 0, 6, 12));

const parse = (content, size = content.length) =>
  parseBackup({ size, text: async () => content }, async () => undefined);

function edited(edit) {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
}

const reversedKeys = (_, value) =>
  value?.constructor.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

it('names the file by the local day', () => {
  expect(name).toBe('morse-backup-2027-01-06.json');
});

it.each([
  ['as written', text],
  ['with a byte order mark', `\ufeff${text}`],
  [
    'with tabs and CRLF',
    `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll(
      '\n',
      '\r\n',
    ),
  ],
  [
    'with its keys in another order',
    JSON.stringify(JSON.parse(text, reversedKeys)),
  ],
  [
    'with a field that it does not know',
    edited((file) => (file.sessions[0].note = 'x')),
  ],
])('reads a file %s', async (_, content) => {
  expect(await parse(content)).toEqual(backup);
});

it('reads a file of version 1 whole', async () => {
  const content = readFileSync('test/fixtures/backup-1.json', 'utf8');
  const { app, version, exportedAt, ...records } = JSON.parse(content);
  expect(await parse(content)).toMatchObject(records);
});

it('says that a file is cut short, wherever it is cut', async () => {
  for (let length = 0; length < text.length; length += length < 50 ? 1 : 97) {
    await expect(parse(text.slice(0, length))).rejects.toMatchObject({
      reason: 'cutShort',
    });
  }
});

it.each(['null', '[]', '{"version":1}', 'a,b\n1,2', 'SQLite format 3\0'])(
  'says that %j is no backup',
  async (content) => {
    await expect(parse(content)).rejects.toMatchObject({ reason: 'foreign' });
  },
);

it('says that a file is from a newer version, whatever it holds', async () => {
  await expect(
    parse('{"app":"morse-code-learning","version":2}'),
  ).rejects.toMatchObject({ reason: 'newerVersion' });
});

it('refuses a file over 100 MB without reading it', async () => {
  const content = { size: 100_000_001, text: jest.fn() };
  await expect(parseBackup(content, jest.fn())).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(content.text).not.toHaveBeenCalled();
});

it.each([
  ['version', (file) => delete file.version],
  ['sessions', (file) => delete file.sessions],
  ['settings', (file) => (file.settings = [])],
  ['progress.level', (file) => (file.progress.level = 99)],
  ['progress.totalXp', (file) => delete file.progress.totalXp],
  ['sessions[1]', (file) => (file.sessions[1] = null)],
  ['sessions[2]', (file) => (file.sessions[2].id = file.sessions[0].id)],
  ['sessions[0].errors', (file) => (file.sessions[0].errors.K = 'two')],
  [
    'sessions[1].attempts[4].token',
    (file) => (file.sessions[1].attempts[4].token = '#'),
  ],
  ['messages[1]', (file) => (file.messages[1].text = 'E'.repeat(501))],
])('names %s where that is damaged', async (path, edit) => {
  await expect(parse(edited(edit))).rejects.toMatchObject({
    reason: 'invalid',
    path,
  });
});
