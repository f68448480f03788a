import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { localDateOf } from '@/core/course/calendar';
import {
  AttemptSchema,
  CharStatSchema,
  LevelBestSchema,
  PracticeDaySchema,
  SessionSchema,
} from '@/core/records/history';
import { MESSAGE_LIMIT, SavedMessageSchema } from '@/core/records/message';
import { ProgressSchema } from '@/core/records/progress';
import { SettingsSchema } from '@/core/records/settings';

import { firstOfItsKey, type Backup, type ListName } from './backup';

const APP = 'morse-code-learning';
const VERSION = 1;

export const BACKUP_LIMIT_MB = 100;

const SESSIONS_A_STEP = 250;

type Refusal = 'tooLarge' | 'foreign' | 'cutShort' | 'newerVersion' | 'invalid';

/** Why a file cannot be imported. `path` leads to an invalid value. */
export class BackupRefused extends Error {
  constructor(
    readonly reason: Refusal,
    readonly path = '',
    options?: ErrorOptions,
  ) {
    super(`${reason} ${path}`, options);
  }
}

export function backupFile(
  backup: Backup,
  exportedAt: Date,
): { name: string; text: string } {
  return {
    name: `morse-backup-${localDateOf(exportedAt)}.json`,
    text: JSON.stringify({ app: APP, version: VERSION, exportedAt, ...backup }),
  };
}

type Fields = Readonly<Record<string, unknown>>;

function fieldsOf(value: unknown, path: string): Fields {
  if (typeof value === 'object' && value !== null && !Array.isArray(value)) {
    return value as Fields;
  }
  throw new BackupRefused('invalid', path);
}

function itemsOf(value: unknown, path: string): readonly unknown[] {
  if (Array.isArray(value)) return value;
  throw new BackupRefused('invalid', path);
}

/** The schemas mend what the database holds. A file that needs mending is refused. */
function recordOf<Stored extends Fields>(
  schema: v.GenericSchema<unknown, Stored>,
  value: unknown,
  path: string,
): Stored {
  const given = fieldsOf(value, path);
  const { success, output, issues } = v.safeParse(schema, given);
  const wrongField = success
    ? Object.keys(output).find(
        (name) =>
          output[name] !== given[name] &&
          JSON.stringify(output[name]) !== JSON.stringify(given[name]),
      )
    : v.getDotPath(issues[0]);
  if (success && !wrongField) return output;
  throw new BackupRefused('invalid', `${path}.${wrongField}`);
}

function recordsOf<Stored extends Fields>(
  schema: v.GenericSchema<unknown, Stored>,
  value: unknown,
  path: string,
): Stored[] {
  return itemsOf(value, path).map((item, index) =>
    recordOf(schema, item, `${path}[${index}]`),
  );
}

function requireEach<Name extends ListName>(
  backup: Backup,
  list: Name,
  holds: (record: Backup[Name][number]) => boolean,
): void {
  const index = backup[list].findIndex((record) => !holds(record));
  if (index >= 0) throw new BackupRefused('invalid', `${list}[${index}]`);
}

function parseEnvelope(text: string): Fields {
  // A byte order mark counts as white space here.
  const json = text.trim();
  let file: Fields | null;
  try {
    file = JSON.parse(json);
  } catch (cause) {
    const ours =
      json.includes(`"${APP}"`) || `{"app":"${APP}"`.startsWith(json);
    throw new BackupRefused(ours ? 'cutShort' : 'foreign', '', { cause });
  }
  if (file?.app !== APP) throw new BackupRefused('foreign');
  if (Number(file.version) > VERSION) throw new BackupRefused('newerVersion');
  if (file.version !== VERSION) throw new BackupRefused('invalid', 'version');
  return file;
}

/**
 * Rejects with `BackupRefused` unless the whole file is sound. `pause` is awaited
 * between steps with the share done, so that a caller can keep its screen alive.
 */
export async function parseBackup(
  content: Pick<Blob, 'size' | 'text'>,
  pause: (share: number) => Promise<void>,
): Promise<Backup> {
  if (content.size > BACKUP_LIMIT_MB * 1e6) throw new BackupRefused('tooLarge');
  const file = parseEnvelope(await content.text());
  const sessions: Backup['sessions'][number][] = [];
  const backup: Backup = {
    // Settings come and go between releases, so these are mended.
    settings: v.parse(SettingsSchema, fieldsOf(file.settings, 'settings')),
    progress: recordOf(ProgressSchema, file.progress, 'progress'),
    stats: recordsOf(CharStatSchema, file.stats, 'stats'),
    bests: recordsOf(LevelBestSchema, file.bests, 'bests'),
    days: recordsOf(PracticeDaySchema, file.days, 'days'),
    messages: recordsOf(SavedMessageSchema, file.messages, 'messages'),
    sessions,
  };
  const items = itemsOf(file.sessions, 'sessions');
  for (const [index, item] of items.entries()) {
    if (index % SESSIONS_A_STEP === 0) await pause(index / items.length);
    const path = `sessions[${index}]`;
    const { attempts } = fieldsOf(item, path);
    sessions.push({
      ...recordOf(SessionSchema, item, path),
      attempts: recordsOf(AttemptSchema, attempts, `${path}.attempts`),
    });
  }
  for (const list of [
    'stats',
    'bests',
    'days',
    'messages',
    'sessions',
  ] as const) {
    requireEach(backup, list, firstOfItsKey(list));
  }
  requireEach(
    backup,
    'messages',
    ({ text }) => countGraphemes(text) <= MESSAGE_LIMIT,
  );
  return backup;
}
