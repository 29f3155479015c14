import { between, oneOf } from './random';

export interface Example {
  input: Float32Array;
  label: number;
}

const RATE = 0.0012;
const DROPOUT = 0.1;

/** Scales every input to mean 0 and deviation 1, in place. */
function standardise(examples: Example[], size: number): { means: Float64Array; deviations: Float64Array } {
  const [means, deviations] = [new Float64Array(size), new Float64Array(size)];
  for (const { input } of examples) input.forEach((value, at) => (means[at]! += value / examples.length));
  for (const { input } of examples)
    input.forEach((value, at) => (deviations[at]! += (value - means[at]!) ** 2));
  deviations.forEach((sum, at) => (deviations[at] = Math.sqrt(sum / examples.length) + 1e-4));
  for (const { input } of examples)
    input.forEach((value, at) => (input[at] = (value - means[at]!) / deviations[at]!));
  return { means, deviations };
}

class Layer {
  readonly rows: Float32Array[];
  readonly biases: Float32Array;

  constructor(inputs: number, outputs: number) {
    const weight = (): number => between(-1, 1) / Math.sqrt(inputs);
    this.rows = Array.from({ length: outputs }, () => Float32Array.from({ length: inputs }, weight));
    this.biases = new Float32Array(outputs);
  }

  apply(input: Float32Array): Float32Array {
    return this.biases.map((bias, index) => {
      const row = this.rows[index]!;
      let sum = bias;
      for (let at = 0; at < row.length; at++) sum += row[at]! * input[at]!;
      return sum;
    });
  }

  learn(input: Float32Array, errors: Float32Array, rate: number): void {
    errors.forEach((error, index) => {
      if (Math.abs(error) < 1e-4) return;
      const row = this.rows[index]!;
      for (let at = 0; at < row.length; at++) row[at]! -= rate * error * input[at]!;
      this.biases[index]! -= rate * error;
    });
  }
}

/** Fits one hidden layer and a softmax by gradient descent. Returns each layer's weights, then its biases. */
export function fit(examples: Example[], hiddenSize: number, labels: number, rounds: number): Float32Array {
  const size = examples[0]!.input.length;
  const { means, deviations } = standardise(examples, size);
  const [first, second] = [new Layer(size, hiddenSize), new Layer(hiddenSize, labels)];
  const steps = rounds * examples.length;
  for (let step = 0; step < steps; step++) {
    const { input, label } = oneOf(examples);
    const hidden = first
      .apply(input)
      .map((sum) => (between(0, 1) < DROPOUT ? 0 : Math.max(0, sum) / (1 - DROPOUT)));
    const logits = second.apply(hidden);
    const odds = logits.map((logit) => Math.exp(logit - Math.max(...logits)));
    const total = odds.reduce((a, b) => a + b);
    const errors = odds.map((odd, index) => odd / total - Number(index === label));
    const blame = hidden.map((value, at) =>
      value > 0 ? errors.reduce((sum, error, index) => sum + error * second.rows[index]![at]!, 0) : 0,
    );
    const rate = RATE * (1 - step / steps);
    second.learn(hidden, errors, rate);
    first.learn(input, blame, rate);
  }
  first.rows.forEach((row, index) =>
    row.forEach((weight, at) => {
      row[at] = weight / deviations[at]!;
      first.biases[index]! -= row[at]! * means[at]!;
    }),
  );
  return Float32Array.from(
    [first, second].flatMap(({ rows, biases }) => [...rows, biases].flatMap((row) => [...row])),
  );
}
