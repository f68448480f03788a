export const TONE_STYLES = [
  'sine',
  'soft',
  'square',
  'triangle',
  'buzz',
] as const;

export type ToneStyle = (typeof TONE_STYLES)[number];

export interface Voice {
  readonly toneStyle: ToneStyle;
  readonly frequencyHz: number;
}

/** Every tone fades in and out over this long, so that it does not click. */
export const RAMP_MS = 5;

/** Under half of every sample rate that we play at, so nothing aliases. */
const TOP_HZ = 7000;

/** The sine's amplitude. It leaves room for the peaks of the other styles. */
const SINE_AMPLITUDE = 0.7;

/** Each style's relative amplitude at harmonic `n`, in sine phase. */
const SPECTRA: Readonly<Record<ToneStyle, (n: number) => number>> = {
  sine: (n) => (n === 1 ? 1 : 0),
  soft: (n) => [1, 0.3][n - 1] ?? 0,
  square: (n) => (n % 2) / n,
  triangle: (n) => ((n % 2) * (n % 4 === 1 ? 1 : -1)) / n ** 2,
  buzz: (n) => 1 / n,
};

/** The ear's sensitivity at a pitch: IEC 61672 A-weighting, as a gain. */
function earGain(hz: number): number {
  const plus = (poleHz: number): number => hz ** 2 + poleHz ** 2;
  return (
    hz ** 4 / (plus(20.6) * Math.sqrt(plus(107.7) * plus(737.9)) * plus(12194))
  );
}

/**
 * The amplitudes of a voice's harmonics, fundamental first, scaled to sound as
 * loud as the sine. Files and the live key are both built from this list.
 */
export function harmonicsOf({ toneStyle, frequencyHz }: Voice): number[] {
  const shape = Array.from(
    { length: Math.floor(TOP_HZ / frequencyHz) },
    (_, index) => SPECTRA[toneStyle](index + 1),
  );
  const loudness = Math.hypot(
    ...shape.map((level, index) => level * earGain((index + 1) * frequencyHz)),
  );
  const scale = (SINE_AMPLITUDE * earGain(frequencyHz)) / loudness;
  return shape.map((level) => level * scale);
}
