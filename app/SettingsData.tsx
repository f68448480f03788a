import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Row, stretch } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SettingCard } from '@/components/common/SettingCard';
import { useErrorReport } from '@/hooks/useErrorReport';
import { useTransfer } from '@/hooks/useTransfer';
import { resetCourse, useSaved } from '@/store/saved';

function BackupCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { canExport, canReplace, exportFile, importFile } = useTransfer();
  return (
    <SettingCard title={t('backup')} detail={t('backupDetail')}>
      <Row>
        <Button
          small
          look="secondary"
          icon="share-outline"
          label={t('export')}
          disabled={!canExport}
          onPress={exportFile}
          style={stretch}
        />
        <Button
          small
          look="secondary"
          icon="download-outline"
          label={t('import')}
          disabled={!canReplace}
          onPress={importFile}
          style={stretch}
        />
      </Row>
    </SettingCard>
  );
}

function ResetProgress(): ReactElement {
  const { t } = useTranslation('settings');
  const fault = useSaved((saved) => saved.fault);
  const [asking, setAsking] = useState(false);
  const reset = (): void => {
    setAsking(false);
    void resetCourse();
  };
  return (
    <>
      <Button
        look="danger"
        icon="trash-outline"
        label={t('resetProgress')}
        disabled={fault !== null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          words={t('reset', { returnObjects: true })}
          onKeep={() => setAsking(false)}
          onDestroy={reset}
        />
      )}
    </>
  );
}

/** The end of Settings: what the app keeps, and what it does not. */
export function SettingsData(): ReactElement {
  const { t } = useTranslation('settings');
  const copyErrorLog = useErrorReport();
  return (
    <>
      <SectionTitle title={t('data')} />
      <BackupCard />
      <ResetProgress />

      <SectionTitle title={t('about')} />
      <SettingCard title={t('name')} detail={t('aboutText')} />
      <SettingCard title={t('errorLog')} detail={t('errorLogDetail')}>
        <Button
          small
          look="quiet"
          icon="copy-outline"
          label={t('copyErrorLog')}
          onPress={copyErrorLog}
        />
      </SettingCard>
    </>
  );
}
