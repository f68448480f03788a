import { summaryOf, type Backup, type OnProgress } from '@/core/backup/backup';
import {
  BACKUP_LIMIT_MB,
  backupFile,
  BackupRefused,
  parseBackup,
} from '@/core/backup/file';
import { logError } from '@/services/errorLog';
import { pickFile } from '@/services/files/pickFile';
import { shareJsonFile } from '@/services/files/shareFile';
import { rescueDatabase, startFresh } from '@/services/storage';
import {
  hideNotice,
  showError,
  showNotice,
  type TextKey,
} from '@/store/notice';
import {
  checkForDamage,
  loadSaved,
  openedRepository,
  useSaved,
} from '@/store/saved';
import { ask, endTransfer, showWork, useTransferStep } from '@/store/transfer';

/** Progress that is gone sooner than this is only a flicker. */
const LEAST_SHOWN_MS = 500;
/** Long enough to look round the other tabs. */
const UNDO_MS = 60_000;

const sleep = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

function readStored(onProgress: OnProgress): Promise<Backup> {
  return openedRepository()?.readAll(onProgress) ?? rescueDatabase(onProgress);
}

async function replaceStored(backup: Backup): Promise<void> {
  const onProgress = showWork('writing');
  const repository = openedRepository();
  if (!repository) return loadSaved(await startFresh(backup, onProgress));
  await repository.replaceAll(backup, onProgress);
  return loadSaved(repository);
}

async function run(job: () => Promise<void>, failure: TextKey): Promise<void> {
  if (useTransferStep.getState().step) return;
  try {
    hideNotice(failure);
    await job();
  } catch (error) {
    logError('transfer', error);
    if (error instanceof BackupRefused) {
      const values = { path: error.path, limit: BACKUP_LIMIT_MB };
      showError(`settings:refusals.${error.reason}`, { values });
    } else {
      const again = (): void => void run(job, failure);
      showError(failure, { action: { label: 'tryAgain', run: again } });
      await checkForDamage();
    }
  } finally {
    endTransfer();
  }
}

async function exportAll(): Promise<void> {
  const shown = sleep(LEAST_SHOWN_MS);
  const backup = await readStored(showWork('exporting'));
  const { name, text } = backupFile(backup, new Date());
  // The dialog stays meanwhile: iOS presents nothing over one that is closing.
  await shareJsonFile(name, text);
  await shown;
}

async function importAll(content: Blob): Promise<void> {
  hideNotice();
  const onProgress = showWork('checking');
  const imported = await parseBackup(content, (share) => {
    onProgress(share);
    return sleep(0);
  });
  const stored = await readStored(showWork('reading'));
  const sound = openedRepository() !== null;
  const goAhead = await ask(sound ? 'replace' : 'replaceFaulty', [
    [sound ? 'now' : 'readable', summaryOf(stored)],
    ['file', summaryOf(imported)],
  ]);
  if (!goAhead) return;
  await replaceStored(imported);
  offerToRestore(stored);
}

function offerToRestore(stored: Backup): void {
  const restore = async (): Promise<void> => {
    await replaceStored(stored);
    showNotice('settings:importUndone');
  };
  const undo = (): void => void run(restore, 'settings:undoFailed');
  showNotice('settings:imported', {
    action: { label: 'undo', run: undo },
    shownMs: UNDO_MS,
  });
}

async function rescue(): Promise<void> {
  const rescued = await readStored(showWork('reading'));
  if (!(await ask('startFresh', [['readable', summaryOf(rescued)]]))) return;
  await replaceStored(rescued);
  showNotice('settings:startedFresh');
}

async function pickAndImport(): Promise<void> {
  // Any type of file, since a backup may have been renamed.
  const picked = await pickFile();
  if (picked)
    await run(() => importAll(picked.content), 'settings:importFailed');
}

interface Transfer {
  readonly canExport: boolean;
  /** False while another browser tab has the database. */
  readonly canReplace: boolean;
  readonly exportFile: () => void;
  readonly importFile: () => void;
  readonly startFresh: () => void;
}

/** Export, Import and a fresh start. Their steps are shown by `TransferDialog`. */
export function useTransfer(): Transfer {
  const fault = useSaved((saved) => saved.fault);
  return {
    canExport: fault === null,
    canReplace: fault !== 'inUse',
    exportFile: () => run(exportAll, 'settings:exportFailed'),
    importFile: pickAndImport,
    startFresh: () => run(rescue, 'settings:freshFailed'),
  };
}
