import { describeError } from './describeError';

function freshLog(stored = { text: '' }) {
  jest.resetModules();
  const log = jest.requireActual('.');
  log.keepErrorLogIn({
    read: () => stored.text,
    write: (text) => void (stored.text = text),
  });
  return log;
}

function thrownBy(job) {
  try {
    job();
  } catch (error) {
    return error;
  }
}

it('keeps an error’s kind, code, message and cause', () => {
  const cause = Object.assign(new Error('disk I/O error'), { code: 'ERR_IO' });
  expect(describeError(new TypeError('It can’t save', { cause }))).toMatch(
    /^TypeError It can’t save.* ← Error \[ERR_IO\] disk I\/O error/,
  );
});

it('keeps the reason that a native module gives after its quoted name', () => {
  const message = `Call to function 'NativeDatabase.execAsync' has been rejected.\n→ Caused by: file is not a database`;
  expect(describeError(new Error(message))).toContain('is not a database');
});

it.each([
  thrownBy(() => JSON.parse('{"text": SECRET plan}')),
  new Error('The file “my SECRET.m4a” couldn’t be opened.'),
  new Error(`Expected a number but received "it's "a" SECRET"`),
  new Error('/storage/0/My SECRET (2).wav: open failed'),
  new Error('No provider for content://media/the SECRET'),
  new Error(`Cannot read "a"${' SECRET'.repeat(100_000)}"`),
  "Refused 'first line\n    at SECRET (here)",
])('leaves out what is quoted, and the names of files: %#', (error) => {
  expect(describeError(error)).not.toContain('SECRET');
  expect(describeError(error)).toMatch(/^.{5,500}$/);
});

it('keeps the last 50 errors across restarts, and a repeated one once', () => {
  const stored = { text: '' };
  const first = freshLog(stored);
  for (let i = 0; i < 60; i++) first.logError('a', `number ${i}`);
  const second = freshLog(stored);
  for (let i = 0; i < 60; i++) second.logError('b', 'again');
  const lines = freshLog(stored).errorLogText().split('\n');
  expect(lines).toHaveLength(50);
  expect(lines[0]).toMatch(/Z a: number 11$/);
  expect(lines[49]).toMatch(/Z b: again$/);
});

it('goes on in memory when its own file cannot be written', () => {
  const log = freshLog({
    get text() {
      return '';
    },
    set text(_) {
      throw new Error('disk full');
    },
  });
  log.logError('a', 'first');
  expect(log.errorLogText()).toMatch(/a: first\n.*disk full/);
});
