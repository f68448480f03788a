import {
  HOPS_PER_FRAME,
  RING_MASK,
  type Spectrogram,
} from '../dsp/spectrogram';
import type { PitchTracker } from '../track/tracker';
import WEIGHTS from '../weights.json';

import { createEdgeFinder, type Edge, type Totals } from './edges';
import { createFeatureSource } from './features';
import type { Levels } from './levels';
import { createMatchedFilter, type MarkEvidence } from './matchedFilter';
import { createNetwork, type Network } from './network';

interface KeyDetector {
  readonly levels: Levels;
  readonly evidenceOf: MarkEvidence;
  /** The edges in the spectra that came since the last call. */
  advance(): Edge[];
  totals(): Totals;
  /** Another, which starts at `fromHop` with all that this one has learnt. */
  rewound(fromHop: number): KeyDetector;
}

/** Finds when the key of one pitch goes down and up, from `fromHop` on. */
export function createKeyDetector(
  spectra: Spectrogram,
  tracker: PitchTracker,
  fromHop: number,
  network: Network = createNetwork(WEIGHTS.detector),
): KeyDetector {
  const { levels, writeNext } = createFeatureSource(spectra, tracker, fromHop);
  const { values, outputs, step } = network;
  const { add, totals } = createEdgeFinder(fromHop);
  const { learn, evidenceOf } = createMatchedFilter(levels);
  let hop = fromHop;

  function advance(): Edge[] {
    const edges: Edge[] = [];
    while (writeNext(values)) {
      step();
      for (let i = 0; i < HOPS_PER_FRAME; i++) {
        learn(hop, outputs[i] > 0);
        const at = hop++ & RING_MASK;
        const edge = add(
          outputs[i],
          outputs[HOPS_PER_FRAME],
          levels.metered[at],
          levels.floor[at],
        );
        if (edge) edges.push(edge);
      }
    }
    return edges;
  }

  return {
    levels,
    evidenceOf,
    advance,
    totals,
    rewound: (start) => createKeyDetector(spectra, tracker, start, network),
  };
}
