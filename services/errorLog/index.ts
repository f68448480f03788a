import { describeError } from './describeError';

const MOST_ENTRIES = 50;

/** Where the log outlives the app. It is apart from the database, which may be what failed. */
interface LogFile {
  read(): string;
  write(text: string): void;
}

let entries: readonly string[] = [];
let newest = '';
let file: LogFile | null = null;

function withFile(job: (opened: LogFile) => void): void {
  try {
    if (file) job(file);
  } catch (error) {
    file = null;
    logError('errorLog.file', error);
  }
}

function keep(all: readonly string[]): void {
  entries = all.slice(-MOST_ENTRIES);
  if (newest) withFile((opened) => opened.write(errorLogText()));
}

/** Keeps an error's cause for a bug report. `where` is a fixed name, such as `storage.open`. */
export function logError(where: string, error: unknown): void {
  const entry = `${where}: ${describeError(error)}`;
  // A fault that comes with every press must not push the others out.
  if (entry === newest) return;
  newest = entry;
  keep([...entries, `${new Date().toISOString()} ${entry}`]);
}

/** One error a line, the oldest first. */
export function errorLogText(): string {
  return entries.join('\n');
}

export function keepErrorLogIn(logFile: LogFile): void {
  file = logFile;
  withFile((opened) => {
    keep([...opened.read().split('\n').filter(Boolean), ...entries]);
  });
}
