import '@/i18n';
// In a browser, this starts to fetch the other screens.
import './loadScreen';

import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { FaultPage } from '@/components/common/FaultPage';
import { NoticeContext } from '@/components/common/NoticeBar';
import { UnsavedContext } from '@/components/common/UnsavedStrip';
import { TouchSurface } from '@/components/key/TouchSurface';
import { logCrash, useErrorReport } from '@/hooks/useErrorReport';
import { useNoticeBar } from '@/hooks/useNoticeBar';
import { useStartUp } from '@/hooks/useStartUp';
import { useSaved } from '@/store/saved';
import { useTransferStep } from '@/store/transfer';
import { colour } from '@/theme';

import { Navigation } from './Navigation';
import { SignalLight } from './SignalLight';
import { TransferDialog } from './TransferDialog';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(['common', 'settings']);
  const copyErrorLog = useErrorReport();
  return (
    <FaultPage
      pushed
      title={t('faults.crashed.title')}
      body={t('faults.crashed.body')}
    >
      <Button label={t('backToLearn')} onPress={resetErrorBoundary} />
      <Button
        look="secondary"
        label={t('settings:copyErrorLog')}
        onPress={copyErrorLog}
      />
    </FaultPage>
  );
}

/** Gives every page what it has to say besides its own content. */
function Notices({ children }: PropsWithChildren): ReactElement {
  const unsaved = useSaved((saved) => saved.fault !== null);
  return (
    <NoticeContext value={useNoticeBar()}>
      <UnsavedContext value={unsaved}>{children}</UnsavedContext>
    </NoticeContext>
  );
}

function Started(): ReactElement | null {
  return useStartUp() ? <Navigation /> : null;
}

function Transfer(): ReactElement | null {
  const { step } = useTransferStep();
  return step && <TransferDialog step={step} />;
}

export function Root(): ReactElement {
  return (
    <DoubleTapGuard style={{ flex: 1, backgroundColor: colour.page }}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={Crashed} onError={logCrash}>
          <Notices>
            <TouchSurface>
              <Started />
            </TouchSurface>
            <Transfer />
          </Notices>
        </ErrorBoundary>
        <SignalLight />
      </SafeAreaProvider>
    </DoubleTapGuard>
  );
}
