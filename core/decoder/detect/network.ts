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

export interface Network {
  /** Write the inputs here before each step. The units' state follows them. */
  readonly values: Float32Array;
  readonly outputs: Float32Array;
  step(): void;
}

/** Prepares the weights once. The result makes networks, each with its own state. */
export function networksOf(weights: NetworkWeights): () => Network {
  const [update, reset, candidate, output] = [
    weights.update,
    weights.reset,
    weights.candidate,
    weights.output,
  ].map((rows) => rows.map((row) => Float32Array.from(row)));
  const next = new Float32Array(update.length);

  function step(values: Float32Array, outputs: Float32Array): void {
    const { exp } = Math;
    const size = values.length;
    const units = next.length;
    const inputs = size - units;
    for (let unit = 0; unit < units; unit++) {
      const updateRow = update[unit];
      const resetRow = reset[unit];
      const candidateRow = candidate[unit];
      let updating = updateRow[size];
      let resetting = resetRow[size];
      let heard = candidateRow[size];
      let recalled = 0;
      for (let i = 0; i < size; i++) {
        const value = values[i];
        updating += updateRow[i] * value;
        resetting += resetRow[i] * value;
        if (i < inputs) heard += candidateRow[i] * value;
        else recalled += candidateRow[i] * value;
      }
      const state = values[inputs + unit];
      const fresh = Math.tanh(heard + recalled / (1 + exp(-resetting)));
      next[unit] = state + (fresh - state) / (1 + exp(-updating));
    }
    values.set(next, inputs);
    for (let at = 0; at < output.length; at++) {
      const row = output[at];
      let total = row[units];
      for (let i = 0; i < units; i++) total += row[i] * values[inputs + i];
      outputs[at] = total;
    }
  }

  return () => {
    const values = new Float32Array(update[0].length - 1);
    const outputs = new Float32Array(output.length);
    return { values, outputs, step: () => step(values, outputs) };
  };
}
