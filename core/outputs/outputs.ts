import type { OutputSettings } from '@/core/records/outputSettings';

export const OUTPUTS = ['sound', 'vibration', 'screen', 'torch'] as const;

export type Output = (typeof OUTPUTS)[number];

/** What signals. In a keyed exercise, the prompts and the key do so in turn. */
export type OutputUse = 'key' | 'playback' | 'prompts' | 'promptsAndKey';

/** The highest speed at which each output signals. */
export const TOP_WPM = {
  /** A run of dots stays under the three flashes a second that WCAG allows. */
  wholeScreen: 7,
  /** A dot lasts over three frames at 60 Hz. */
  lamp: 20,
  /** A dot lasts 100 ms, since a camera's driver and a motor start slowly. */
  torch: 12,
  vibration: 12,
} as const;

/** What one signal drives. */
export interface Outputs {
  readonly sound: boolean;
  readonly vibration: boolean;
  readonly screen: 'off' | 'lamp' | 'whole';
  readonly torch: boolean;
}

/** Why a signal would reach nobody. */
export type Silence = 'volumeZero' | 'allOff';

/** What the row of toggles is given. */
export interface OutputControls {
  /** Those that this device has. */
  readonly offered: readonly Output[];
  readonly on: Readonly<Record<Output, boolean>>;
  /** The torch is switched on, but stays dark at this speed. */
  readonly torchTooFast: boolean;
  readonly silence: Silence | null;
  /** A light waits for the user to accept that it flashes. */
  readonly warning: boolean;
  toggle(output: Output): void;
  answerWarning(accepted: boolean): void;
  restoreSound(): void;
}

export function switchedOn(
  settings: OutputSettings,
  use: OutputUse,
): Record<Output, boolean> {
  // Once the prompts cannot be heard, what matters is whether they can be felt.
  const keyBuzzes =
    use === 'promptsAndKey' && settings.vibration && audible(settings);
  return {
    sound: use === 'key' ? settings.keySound : settings.playSound,
    vibration:
      use === 'key' ? settings.vibration : settings.playVibration || keyBuzzes,
    screen: settings.screen,
    torch: settings.torch,
  };
}

/** A keyed exercise has one row of toggles for both key and prompts. */
export function switchOutput(
  output: Output,
  on: boolean,
  use: OutputUse,
): Partial<OutputSettings> {
  if (output === 'screen' || output === 'torch') return { [output]: on };
  const [key, played] =
    output === 'sound'
      ? [{ keySound: on }, { playSound: on }]
      : [{ vibration: on }, { playVibration: on }];
  const keyed = use === 'key' || use === 'promptsAndKey';
  return { ...(keyed && key), ...(use !== 'key' && played) };
}

export function outputsFor(
  settings: OutputSettings,
  use: OutputUse,
  wpm: number,
): Outputs {
  const on = switchedOn(settings, use);
  const size = wpm <= TOP_WPM.wholeScreen ? 'whole' : 'lamp';
  return {
    sound: on.sound && settings.volume > 0,
    vibration: on.vibration,
    screen: on.screen ? size : 'off',
    torch: on.torch && wpm <= TOP_WPM.torch,
  };
}

/** Whether what the app plays can be heard. */
export function audible(settings: OutputSettings): boolean {
  return settings.playSound && settings.volume > 0;
}

/** Without sound, the app plays no faster than every output in use can show. */
export function fastestWpm(settings: OutputSettings): number {
  if (audible(settings)) return Infinity;
  return Math.min(
    settings.screen ? TOP_WPM.lamp : Infinity,
    settings.torch ? TOP_WPM.torch : Infinity,
    settings.playVibration ? TOP_WPM.vibration : Infinity,
  );
}

/** Null when what the app plays can be heard, felt or seen. */
export function silenceOf(settings: OutputSettings): Silence | null {
  const { playSound, playVibration, screen, torch } = settings;
  if (audible(settings) || playVibration || screen || torch) return null;
  return playSound ? 'volumeZero' : 'allOff';
}
