import type { Silence } from '@/core/outputs/outputs';
import { soundRestored } from '@/core/records/outputSettings';

import { hideNotice, showError } from './notice';
import { changeSettings, useSaved } from './saved';

export function hideSilenceNotice(): void {
  hideNotice('playback:silence.volumeZero');
  hideNotice('playback:silence.allOff');
}

export function restoreSound(): void {
  hideSilenceNotice();
  void changeSettings(soundRestored(useSaved.getState().settings));
}

export function showSilenceNotice(silence: Silence): void {
  showError(`playback:silence.${silence}`, {
    action: { label: 'playback:silence.restore', run: restoreSound },
  });
}
