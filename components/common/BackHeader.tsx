import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlowHeader } from '@/components/common/GlowHeader';
import { IconButton } from '@/components/common/IconButton';

interface Props {
  readonly title: string;
  readonly over?: string;
}

/** The header of a screen that was pushed above the tabs. */
export function BackHeader(props: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <GlowHeader
      {...props}
      left={
        <IconButton
          icon="chevron-back"
          label={t('back')}
          onPress={navigation.goBack}
        />
      }
    />
  );
}
