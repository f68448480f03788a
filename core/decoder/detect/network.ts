/**
 * The weights of a gated recurrent unit (GRU) with a linear output. Each gate
 * has a row for each unit: a weight for each input, then for each unit, then a
 * bias. An output's row has only the last two.
 */
export interface NetworkWeights<Row = ArrayLike<number>> {
  readonly update: readonly Row[];
  readonly reset: readonly Row[];
  readonly candidate: readonly Row[];
  readonly output: readonly Row[];
}

/** Its arrays are plain, since both V8 and Hermes read those faster than typed ones. */
export interface Network {
  /** Write the inputs here before each step. The units' state follows them. */
  readonly values: number[];
  readonly outputs: readonly number[];
  step(): void;
}

/** A unit's next state. Inputs and units both come in even numbers. */
function nextState(
  { update, reset, candidate }: NetworkWeights,
  values: readonly number[],
  unit: number,
): number {
  const size = values.length;
  const inputs = size - update.length;
  const updateRow = update[unit];
  const resetRow = reset[unit];
  const candidateRow = candidate[unit];
  let updating = updateRow[size];
  let resetting = resetRow[size];
  let heard = candidateRow[size];
  let recalled = 0;
  for (let i = 0, j = 1; i < size; i += 2, j += 2) {
    const a = values[i];
    const b = values[j];
    updating += updateRow[i] * a + updateRow[j] * b;
    resetting += resetRow[i] * a + resetRow[j] * b;
    const term = candidateRow[i] * a + candidateRow[j] * b;
    if (i < inputs) heard += term;
    else recalled += term;
  }
  const { exp } = Math;
  const state = values[inputs + unit];
  const drive = heard + recalled / (1 + exp(-resetting));
  const fresh = 2 / (1 + exp(-2 * drive)) - 1;
  return state + (fresh - state) / (1 + exp(-updating));
}

export function createNetwork(weights: NetworkWeights): Network {
  const zeros = (length: number): number[] => Array.from({ length }, () => 0);
  const network = {
    values: zeros(weights.update[0].length - 1),
    next: zeros(weights.update.length),
    outputs: zeros(weights.output.length),
    step(): void {
      const { values, next, outputs } = network;
      const units = next.length;
      const inputs = values.length - units;
      for (let i = 0; i < units; i++) next[i] = nextState(weights, values, i);
      for (let i = 0; i < units; i++) values[inputs + i] = next[i];
      for (let at = 0; at < outputs.length; at++) {
        const row = weights.output[at];
        let total = row[units];
        for (let i = 0; i < units; i++) total += row[i] * next[i];
        outputs[at] = total;
      }
    },
  };
  return network;
}
