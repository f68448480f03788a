import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ScreenLight } from '@/core/outputs/screenLight';
import { screenLight } from '@/services/outputs/screenLight';
import { onTorchFailure } from '@/services/outputs/switches';
import { findTorch } from '@/services/outputs/torch';
import { showError } from '@/store/notice';
import { changeSettings, useSaved } from '@/store/saved';

async function giveUpTorch(): Promise<void> {
  if (!useSaved.getState().settings.torch) return;
  void changeSettings({ torch: false });
  showError('playback:torchFailed');
  if (!(await findTorch())) void changeSettings({ torchFound: false });
}

/** What the screen's light shows. It also says so when the torch fails. */
export function useSignalLight(): ScreenLight {
  useEffect(() => onTorchFailure(giveUpTorch), []);
  return useStore(screenLight);
}
