import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChoiceCard } from '@/components/common/ChoiceCard';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { BackHeader } from '@/components/common/BackHeader';
import { SpeedCards } from '@/components/course/SpeedCards';
import { CharacterPicker } from '@/components/practice/CharacterPicker';
import { charactersAt } from '@/core/course/curriculum';
import { fewestPicked, FORMS } from '@/core/course/plan';
import { speedIn } from '@/core/course/speed';
import { PRACTICE_KINDS } from '@/core/records/courseSettings';
import { changeSettings, useSaved } from '@/store/saved';
import { colour } from '@/theme';

import { useStartExercise } from './useStartExercise';

export function PracticeSetupScreen(): ReactElement {
  const { t } = useTranslation(['practice', 'course']);
  const settings = useSaved((saved) => saved.settings);
  const level = useSaved((saved) => saved.course.progress.level);
  const start = useStartExercise();
  const { practiceKind: kind, practiceTokens } = settings;
  const picked = practiceTokens ?? charactersAt(level);
  const tooFew = picked.length < fewestPicked(kind);
  const footer = (
    <>
      {tooFew && (
        <Label role="alert" kind="rowTitle" tint={colour.second} centred>
          {t('tooFew', { count: fewestPicked(kind) })}
        </Label>
      )}
      <Button
        icon="play"
        label={t('start')}
        disabled={tooFew}
        onPress={() => start({ kind, level, picked })}
      />
    </>
  );
  return (
    <Page scrolls pushed footer={footer}>
      <BackHeader title={t('course:practice')} />
      <ChoiceCard
        title={t('exercise')}
        detail={t(`details.${kind}`)}
        options={PRACTICE_KINDS}
        chosen={kind}
        nameOf={(option) => t(`course:kinds.${option}`)}
        onChoose={(practiceKind) => changeSettings({ practiceKind })}
      />
      <CharacterPicker
        level={level}
        picked={practiceTokens}
        onChange={(tokens) => changeSettings({ practiceTokens: tokens })}
      />
      {FORMS[kind].present === 'signal' && (
        <SpeedCards
          speed={speedIn(settings, 'practiceSpeed')}
          charactersOnly={kind === 'listen'}
          onChange={(practiceSpeed) => changeSettings({ practiceSpeed })}
        />
      )}
    </Page>
  );
}
