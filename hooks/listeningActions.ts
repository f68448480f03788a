import { needsPermission, type InputFault } from '@/core/reception/input';
import { microphone } from '@/services/microphone';
import type { InputListener } from '@/services/microphone/audioInput';
import {
  beginReception,
  decoderInput,
  endReception,
  publish,
  useReceiver,
} from '@/store/receiver';

/** Stands for the latest tap, so that an earlier one's answers are ignored. */
let current: InputListener | null = null;

export async function startListening(): Promise<void> {
  if (current) return;
  const listener = (current = { ...decoderInput, failed: stopListening });
  beginReception();
  const refusal = await microphone.ask().catch((): InputFault => 'denied');
  if (current !== listener) return;
  if (refusal) return stopListening(refusal);
  publish({ phase: 'opening' });
  const fault = await microphone.start(listener);
  if (current !== listener) return;
  if (fault) return stopListening(fault);
  publish({ phase: 'on' });
}

export function stopListening(fault: InputFault | null = null): void {
  if (!current) return;
  current = null;
  void microphone.stop();
  endReception(fault);
}

/** Takes a refusal off the screen once the system settings have lifted it. */
export async function recheckPermission(): Promise<void> {
  const refused = (): boolean => needsPermission(useReceiver.getState().fault);
  if (!refused()) return;
  const allowed = await microphone.allowed().catch(() => false);
  if (allowed && refused()) publish({ fault: null });
}
