import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  audible,
  OUTPUTS,
  silenceOf,
  switchedOn,
  switchOutput,
  TOP_WPM,
  type Output,
  type OutputControls,
  type OutputUse,
} from '@/core/outputs/outputs';
import { findTorch } from '@/services/outputs/torch';
import { canVibrate } from '@/services/outputs/vibration';
import { showError, showNotice } from '@/store/notice';
import { hideSilenceNotice, restoreSound } from '@/store/outputs';
import { changeSettings, useSaved } from '@/store/saved';

/**
 * Looks for the torch. An output that settings from another device left on is
 * switched off if this one lacks it, since it would have no toggle.
 */
async function fitToDevice(): Promise<void> {
  const known = useSaved.getState().settings.torchFound;
  const torchFound = known || (await findTorch());
  const { torch, playVibration } = useSaved.getState().settings;
  if (torchFound ? !known : torch) {
    void changeSettings({ torchFound, torch: torch && torchFound });
  }
  if (playVibration && !canVibrate()) {
    void changeSettings({ playVibration: false });
  }
}

/** The row of toggles, for something that is signalled at `wpm`. */
export function useOutputs(use: OutputUse, wpm: number): OutputControls {
  const on = useSaved(useShallow((saved) => switchedOn(saved.settings, use)));
  const silence = useSaved((saved) => silenceOf(saved.settings));
  const torchFound = useSaved((saved) => saved.settings.torchFound);
  const [waiting, setWaiting] = useState<Output | null>(null);
  const tooFast = wpm > TOP_WPM.torch;

  useEffect(() => void fitToDevice(), []);

  return useMemo(() => {
    const has = {
      sound: true,
      vibration: canVibrate(),
      screen: true,
      torch: torchFound,
    };
    const offered = OUTPUTS.filter((output) => has[output]);

    function toggle(output: Output): void {
      const lights = !on[output] && (output === 'screen' || output === 'torch');
      if (lights && !useSaved.getState().settings.flashAccepted) {
        return setWaiting(output);
      }
      hideSilenceNotice();
      void changeSettings(switchOutput(output, !on[output], use));
      // An exercise says so itself, since it has to wait.
      const last = offered.every((other) => on[other] === (other === output));
      if (last && (use === 'key' || use === 'playback'))
        showError('playback:silence.allOff');
      const slowsDown = use !== 'key' && !audible(useSaved.getState().settings);
      if (lights && output === 'torch' && tooFast && !slowsDown) {
        showNotice('playback:torchTooFast', { values: { wpm: TOP_WPM.torch } });
      }
    }

    return {
      offered,
      on,
      torchTooFast: on.torch && tooFast,
      silence,
      warning: waiting !== null,
      toggle,
      answerWarning(accepted) {
        setWaiting(null);
        if (!accepted || !waiting) return;
        void changeSettings({ flashAccepted: true });
        toggle(waiting);
      },
      restoreSound,
    };
  }, [use, on, silence, torchFound, tooFast, waiting]);
}
