import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogFrame, DialogQuestion } from '@/components/common/Dialog';
import { ProgressPill } from '@/components/common/ProgressPill';
import { SummaryTable } from '@/components/settings/SummaryTable';
import { useStayAwake } from '@/hooks/useStayAwake';
import type { TransferStep } from '@/store/transfer';

/** Every step is drawn in one frame: iOS drops a dialog that opens as another closes. */
export function TransferDialog({
  step,
}: {
  readonly step: TransferStep;
}): ReactElement {
  const { t } = useTranslation('settings');
  useStayAwake('job' in step);
  if ('job' in step) {
    const title = t(`jobs.${step.job}`);
    return (
      <DialogFrame title={title} onDismiss={() => undefined}>
        <ProgressPill
          label={title}
          done={Math.round(100 * step.share)}
          total={100}
        />
      </DialogFrame>
    );
  }
  const { question, columns, answer } = step;
  const words = t(`questions.${question}`, { returnObjects: true });
  return (
    <DialogFrame title={words.title} onDismiss={() => answer(false)}>
      <DialogQuestion
        words={words}
        harmless={question !== 'replace'}
        onKeep={() => answer(false)}
        onDestroy={() => answer(true)}
      >
        <SummaryTable
          columns={columns.map(([name, summary]) => ({
            title: t(`summary.${name}`),
            summary,
          }))}
        />
      </DialogQuestion>
    </DialogFrame>
  );
}
