import '@/i18n';

import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { FaultPage } from '@/components/common/FaultPage';
import { NoticeContext } from '@/components/common/NoticeBar';
import { useNoticeBar } from '@/hooks/useNoticeBar';
import { useStartUp } from '@/hooks/useStartUp';
import { colour } from '@/theme';

import { Navigation } from './Navigation';
import { SignalLight } from './SignalLight';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FaultPage
      title={t('faults.crashed.title')}
      body={t('faults.crashed.body')}
      action={t('backToLearn')}
      onAction={resetErrorBoundary}
    />
  );
}

function Notices({ children }: PropsWithChildren): ReactElement {
  return <NoticeContext value={useNoticeBar()}>{children}</NoticeContext>;
}

function Started(): ReactElement | null {
  const { t } = useTranslation();
  const { state, retry } = useStartUp();
  if (state === 'opening') return null;
  if (state === 'ready') return <Navigation />;
  return (
    <FaultPage
      title={t(`faults.${state}.title`)}
      body={t(`faults.${state}.body`)}
      action={t('tryAgain')}
      onAction={retry}
    />
  );
}

export function Root(): ReactElement {
  return (
    <DoubleTapGuard style={{ flex: 1, backgroundColor: colour.page }}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={Crashed}>
          <Notices>
            <Started />
          </Notices>
        </ErrorBoundary>
        <SignalLight />
      </SafeAreaProvider>
    </DoubleTapGuard>
  );
}
