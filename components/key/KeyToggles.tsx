import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutputToggles } from '@/components/outputs/OutputToggles';
import { Toggle } from '@/components/outputs/Toggle';
import type { KeyControls } from '@/core/keying/controls';
import type { OutputControls } from '@/core/outputs/outputs';

const STAND_INS = [
  ['paddles', 'pause'],
  ['buttons', 'dot-dash'],
] as const;

/** The outputs, and what can stand in the straight key's place. */
export const KeyToggles = memo(function KeyToggles({
  controls,
  outputs,
}: {
  readonly controls: KeyControls;
  readonly outputs: OutputControls;
}): ReactElement {
  const { t } = useTranslation('key');
  return (
    <OutputToggles outputs={outputs}>
      {STAND_INS.map(([kind, icon]) => (
        <Toggle
          key={kind}
          icon={icon}
          role={kind === 'paddles' ? 'button' : 'switch'}
          label={t(`toggles.${kind}`)}
          spoken={kind === 'buttons' ? t('toggles.buttonsSpoken') : undefined}
          on={controls.kind === kind}
          disabled={controls.kindForced}
          onPress={() =>
            controls.choose(controls.kind === kind ? 'straight' : kind)
          }
        />
      ))}
    </OutputToggles>
  );
});
