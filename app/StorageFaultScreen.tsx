import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FaultPage } from '@/components/common/FaultPage';
import { useReopenStorage } from '@/hooks/useStartUp';
import { useTransfer } from '@/hooks/useTransfer';
import type { Saved } from '@/store/saved';

/** Takes Learn's place while there is no database. */
export function StorageFaultScreen({
  fault,
}: {
  readonly fault: NonNullable<Saved['fault']>;
}): ReactElement {
  const { t } = useTranslation(['common', 'settings']);
  const { canReplace, importFile, startFresh } = useTransfer();
  const { opening, reopen } = useReopenStorage();
  return (
    <FaultPage
      title={t(`faults.${fault}.title`)}
      body={t(`faults.${fault}.body`)}
    >
      <Button label={t('tryAgain')} disabled={opening} onPress={reopen} />
      {canReplace && (
        <>
          <Button
            look="secondary"
            label={t('settings:startFresh')}
            disabled={opening}
            onPress={startFresh}
          />
          <Button
            look="secondary"
            label={t('settings:import')}
            disabled={opening}
            onPress={importFile}
          />
        </>
      )}
    </FaultPage>
  );
}
