// The detector's two largest convolutions read maps that were only just enlarged or widened. Being linear,
// they give the same from the small maps, with less than half the work.
import { createNode } from './onnxGraph.mjs';

const range = (length) => Array.from({ length }, (_, index) => index);

/** The 3×3 kernels for some of a convolution's input channels. */
function kernelsOf(graph, conv, from = 0, count = undefined) {
  const { values, dims } = graph.constant(conv.input[1]);
  const at = (output, input, y, x) =>
    Math.min(y, x) < 0 || Math.max(y, x) > 2 ? 0 : values[(output * dims[1] + from + input) * 9 + 3 * y + x];
  return { at, outputs: dims[0], inputs: count ?? dims[1] - from };
}

function addTable(graph, dims, valueAt) {
  const valuesFrom = (indices) =>
    indices.length === dims.length
      ? valueAt(...indices)
      : range(dims[indices.length]).flatMap((index) => valuesFrom([...indices, index]));
  return graph.addConstant(valuesFrom([]), dims);
}

/** Doubling each pixel and then convolving is one transposed convolution with 4×4 kernels. */
function afterDoubling(graph, small, { at, outputs, inputs }, result) {
  const weights = addTable(graph, [inputs, outputs, 4, 4], (input, output, y, x) =>
    [2, 3].flatMap((a) => [2, 3].map((b) => at(output, input, a - y, b - x))).reduce((a, b) => a + b),
  );
  return createNode('ConvTranspose', [small, weights], result, { strides: [2, 2], pads: [1, 1, 1, 1] });
}

/** Replaces `conv` by the sum of its part on the doubled map and its part on the map of full size. */
function split(graph, conv, { small, smallKernels, full, fullWeights, before = [] }) {
  const [result] = conv.output;
  const nodes = [
    ...before,
    afterDoubling(graph, small, smallKernels, `${result}_small`),
    createNode('Conv', [full, fullWeights], `${result}_full`, { pads: [1, 1, 1, 1] }),
    createNode('Add', [`${result}_small`, `${result}_full`], result),
  ];
  graph.replace(conv, nodes);
}

/** It reads four maps side by side, of which three were enlarged. */
function splitLast(graph) {
  const concat = graph.nodes.find(({ opType }) => opType === 'Concat');
  const [conv] = graph.consumersOf(concat.output[0]);
  const full = concat.input.pop();
  for (const name of concat.input) {
    graph.changeInput(graph.producerOf(name), 2, (scale) => Math.max(1, scale / 2));
  }
  const smallChannels = (3 / 4) * kernelsOf(graph, conv).inputs;
  const { at, outputs, inputs } = kernelsOf(graph, conv, smallChannels);
  split(graph, conv, {
    small: concat.output[0],
    smallKernels: kernelsOf(graph, conv, 0, smallChannels),
    full,
    fullWeights: addTable(graph, [outputs, inputs, 3, 3], at),
  });
}

/** It reads `doubled + wide + wide · gate`, where `wide` is a 1×1 convolution of a few channels. */
function splitFinest(graph) {
  const resize = graph.nodes.filter(({ opType }) => opType === 'Resize')[2];
  const [sum] = graph.consumersOf(resize.output[0]);
  const [conv] = graph.consumersOf(sum.output[0]);
  const [wide, gate] = graph.producerOf(graph.producerOf(sum.input[0]).input[1]).input;
  const [narrow, widening] = graph.producerOf(wide).input;
  const kernels = kernelsOf(graph, conv);
  const { values, dims } = graph.constant(widening);
  const [channels, narrowChannels] = dims;

  // The gate wants the mean of `wide`, which is the widened mean of `narrow`.
  const pool = graph.consumersOf(wide).find(({ opType }) => opType === 'GlobalAveragePool');
  graph.replace(pool, [
    createNode('GlobalAveragePool', [narrow], `${narrow}_mean`),
    createNode('Conv', [`${narrow}_mean`, widening], pool.output[0]),
  ]);

  // The kernels for `narrow` depend on the gate. They are a 1×1 convolution of the kernels for `wide`.
  const wideKernels = addTable(graph, [kernels.outputs, channels, 3, 3], kernels.at);
  const narrowing = addTable(
    graph,
    [narrowChannels, channels, 1, 1],
    (to, from) => values[from * narrowChannels + to],
  );
  split(graph, conv, {
    small: resize.input[0],
    smallKernels: kernels,
    full: narrow,
    fullWeights: `${gate}_kernels`,
    before: [
      createNode('Add', [gate, graph.addConstant([1], [1])], `${gate}_gain`),
      createNode('Mul', [wideKernels, `${gate}_gain`], `${gate}_gated`),
      createNode('Conv', [`${gate}_gated`, narrowing], `${gate}_kernels`),
    ],
  });
}

export function shrinkHead(graph) {
  splitFinest(graph);
  splitLast(graph);
}
