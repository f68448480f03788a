import type { Band } from './band';
import { pulsesFromClicks } from './clicks';
import { findMarks, type Mark } from './marks';
import { findPulses } from './pulses';
import { keepMorse, type Verdict } from './verdict';
import { weighPulses } from './weigh';

/** What is known before a band is read. */
export interface Prior {
  readonly dotMs: number;
  /** The biases worth trying: see `Fist`. */
  readonly biasesMs: readonly number[];
  /** The sender's latest settled marks. None for a stranger. */
  readonly known: readonly Mark[];
  /** Marks that began before this are settled already. */
  readonly fromMs: number;
  /** No more sound will come, so a tone that is still sounding ends here. */
  readonly ended: boolean;
}

/** The Morse in one band. */
export interface Hearing extends Verdict {
  readonly band: Band;
  readonly biasMs: number;
  /** When a tone that is still sounding began, else Infinity. */
  readonly quietUntilMs: number;
}

/** Reads a band. `line` is each frame's threshold, as a multiple of the floor. */
export function listen(band: Band, line: Float32Array, prior: Prior): Hearing {
  const { dotMs, known, fromMs, ended } = prior;
  const pulses = band.splash
    ? pulsesFromClicks(band, band.splash, line)
    : weighPulses(band, findPulses(band, line));
  const open = pulses.at(-1)?.pulse.open && !ended ? pulses.pop() : undefined;
  const expected = { dotMs, firm: known.length > 0 };
  // Clicks are on time however long the echo is.
  const biasesMs = band.splash ? [0] : prior.biasesMs;
  const { marks, biasMs } = findMarks(band, pulses, expected, biasesMs);
  const fresh = marks.filter(({ startMs }) => startMs >= fromMs);
  const sounding = open && open.down > 0 && open.pulse.loud;
  const hearing = {
    ...keepMorse(fresh, known, biasMs, band.tuning.mode),
    band,
    biasMs,
    quietUntilMs: sounding ? open.pulse.startMs : Infinity,
  };
  return hearing;
}
