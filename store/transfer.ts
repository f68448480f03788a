import { create } from 'zustand';

import type { OnProgress, Summary } from '@/core/backup/backup';

interface Work {
  readonly job: 'exporting' | 'checking' | 'reading' | 'writing';
  readonly share: number;
}

interface Question {
  readonly question: 'replace' | 'replaceFaulty' | 'startFresh';
  readonly columns: readonly (readonly [
    'now' | 'readable' | 'file',
    Summary,
  ])[];
  readonly answer: (goAhead: boolean) => void;
}

/** Where an export, an import or a fresh start has got to. */
export type TransferStep = Work | Question;

export const useTransferStep = create<{ readonly step: TransferStep | null }>(
  () => ({ step: null }),
);

export function showWork(job: Work['job']): OnProgress {
  const show: OnProgress = (share) =>
    useTransferStep.setState({ step: { job, share } });
  show(0);
  return show;
}

export function ask(
  question: Question['question'],
  columns: Question['columns'],
): Promise<boolean> {
  return new Promise((answer) =>
    useTransferStep.setState({ step: { question, columns, answer } }),
  );
}

export function endTransfer(): void {
  useTransferStep.setState({ step: null });
}
