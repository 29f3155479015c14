// WebAssembly multiplies 8-bit numbers more than twice as fast as floats.
import { createNode } from './onnxGraph.mjs';

/** With fewer channels, converting the numbers costs more than it saves. */
const MIN_CHANNELS = 128;
/** Weights are stored unsigned, around this. */
const ZERO = 128;

/** Weights as a matrix of bytes, with a column and a scale for each output channel. */
function asBytes({ values, dims: [outputs, inputs] }) {
  const bytes = new Uint8Array(values.length);
  const scales = Array.from({ length: outputs }, (_, output) => {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    const scale = Math.max(1e-12, ...row.map(Math.abs)) / (ZERO - 1);
    row.forEach((weight, input) => (bytes[input * outputs + output] = ZERO + Math.round(weight / scale)));
    return scale;
  });
  return { bytes, scales };
}

/** Turns the backbone's wide 1×1 convolutions, where most of the time goes, into products of 8-bit matrices. */
export function quantise(graph) {
  for (const conv of graph.nodes.filter(({ opType }) => opType === 'Conv')) {
    const [[source, weightsName, bias], [result]] = [conv.input, conv.output];
    const weights = graph.constant(weightsName);
    const [outputs, inputs, height, width] = weights.dims;
    // There alone, the result is read twice: by x · hardSigmoid(x).
    const isInBackbone = bias && graph.consumersOf(result).length === 2;
    if (height * width > 1 || inputs < MIN_CHANNELS || !isInBackbone) continue;
    const { bytes, scales } = asBytes(weights);
    const [byPixel, product] = [`${result}_byPixel`, `${result}_product`];
    const operands = [
      byPixel,
      graph.addConstant(bytes, [inputs, outputs]),
      graph.addConstant(scales, [outputs]),
      graph.addConstant(Uint8Array.of(ZERO), []),
      bias,
    ];
    graph.replace(conv, [
      createNode('Transpose', [source], byPixel, { perm: [0, 2, 3, 1] }),
      { ...createNode('DynamicQuantizeMatMul', operands, product), domain: 'com.microsoft' },
      createNode('Transpose', [product], result, { perm: [0, 3, 1, 2] }),
    ]);
  }
  graph.model.opsetImport.push({ domain: 'com.microsoft', version: 1 });
}
