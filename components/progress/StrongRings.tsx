import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { Ring } from '@/components/course/Ring';
import { COURSE_CHARACTERS } from '@/core/course/curriculum';
import { leftToMaster } from '@/core/course/mastery';
import type { CharStat } from '@/core/records/history';
import { colour, space } from '@/theme';

import { DRAWN_SKILLS } from './skills';

/** How many of the letters and digits are Strong, reading beside sending. */
export function StrongRings({
  stats,
}: {
  readonly stats: readonly CharStat[];
}): ReactElement {
  const { t } = useTranslation('progress');
  const all = COURSE_CHARACTERS.length;
  return (
    <Row style={{ justifyContent: 'space-evenly', marginTop: space.xs }}>
      {DRAWN_SKILLS.map(({ skill, tint }) => {
        const strong = all - leftToMaster(stats, skill).length;
        const name = t(`skills.${skill}`);
        return (
          <Ring
            key={skill}
            role="img"
            aria-label={t('spokenStrong', { skill: name, strong, all })}
            share={strong / all}
            across={140}
            tint={tint}
          >
            <Label kind="rowTitle" tight>
              {name}
            </Label>
            <Label kind="display" tint={colour[tint]}>
              {strong}
            </Label>
            <Label
              kind="caption"
              tint={colour.second}
              tight
              style={{ letterSpacing: 0 }}
            >
              {t('strongOf', { all })}
            </Label>
          </Ring>
        );
      })}
    </Row>
  );
}
