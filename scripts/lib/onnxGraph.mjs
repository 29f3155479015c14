// Rewrites PaddleOCR's networks so that they give the same answers with less work.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const runtimeFolder = dirname(require.resolve('onnxruntime-web'));
const { onnx } = require(join(runtimeFolder, '../lib/onnxjs/ort-schema/protobuf/onnx.js'));

const { FLOAT, UINT8 } = onnx.TensorProto.DataType;

/** Each attribute is a list of integers. */
export function createNode(opType, input, output, attributes = {}) {
  const type = onnx.AttributeProto.AttributeType.INTS;
  const attribute = Object.entries(attributes).map(([name, ints]) => ({ name, type, ints }));
  return { opType, input, output: [output], attribute };
}

export class Graph {
  constructor(bytes) {
    this.model = onnx.ModelProto.decode(bytes);
    this.nodes = this.model.graph.node;
  }

  producerOf(name) {
    return this.nodes.find((node) => node.output[0] === name);
  }

  consumersOf(name) {
    return this.nodes.filter((node) => node.input.includes(name));
  }

  /** The values and shape of a constant; undefined for a computed value. */
  constant(name) {
    const node = this.producerOf(name);
    if (node?.opType !== 'Constant') return undefined;
    const { rawData, dims } = node.attribute[0].t;
    return { values: new Float32Array(Uint8Array.from(rawData).buffer), dims: dims.map(Number) };
  }

  addConstant(values, dims) {
    const name = `added_${this.nodes.length}`;
    const t =
      values instanceof Uint8Array
        ? { dims, dataType: UINT8, rawData: values }
        : { dims, dataType: FLOAT, rawData: new Uint8Array(Float32Array.from(values).buffer) };
    const attribute = [{ name: 'value', type: onnx.AttributeProto.AttributeType.TENSOR, t }];
    this.nodes.unshift({ opType: 'Constant', input: [], output: [name], attribute });
    return name;
  }

  /** Adds a node at the end and returns its output's name. */
  append(opType, input, attributes) {
    this.nodes.push(createNode(opType, input, `added_${this.nodes.length}`, attributes));
    return this.nodes.at(-1).output[0];
  }

  replace(node, others) {
    this.nodes.splice(this.nodes.indexOf(node), 1, ...others);
  }

  /** Replaces a node's constant input by `change` of its values. */
  changeInput(node, index, change) {
    const { values, dims } = this.constant(node.input[index]);
    node.input[index] = this.addConstant(values.map(change), dims);
  }

  /** Takes a node out, so that what read its output reads `source`. */
  bypass(node, source) {
    for (const consumer of this.consumersOf(node.output[0])) {
      consumer.input = consumer.input.map((name) => (name === node.output[0] ? source : name));
    }
    node.input = [];
  }

  /** The network that computes `outputs` (new name → present name), less all that these do not need. */
  encode(outputs) {
    const aliases = Object.entries(outputs).map(([name, source]) => ({
      opType: 'Identity',
      input: [source],
      output: [name],
    }));
    const needed = new Set(Object.keys(outputs));
    const kept = [...this.nodes, ...aliases].reverse().filter((node) => {
      if (!node.output.some((name) => needed.has(name))) return false;
      node.input.forEach((name) => needed.add(name));
      return true;
    });
    this.model.graph.node = kept.reverse();
    this.model.graph.output = aliases.map(({ output }) => ({
      name: output[0],
      type: { tensorType: { elemType: FLOAT } },
    }));
    return onnx.ModelProto.encode(this.model).finish();
  }
}

/** For a node that multiplies by or adds one number: that number, and the other input. */
function scalarStep(graph, node, opType) {
  if (node?.opType !== opType || node.input.length !== 2) return undefined;
  const index = node.input.findIndex((name) => graph.constant(name)?.values.length === 1);
  return index < 0
    ? undefined
    : { value: graph.constant(node.input[index]).values[0], source: node.input[1 - index] };
}

/** `x · clip(x + 3, 0, 6) / 6` in four passes becomes `x · hardSigmoid(x)`. */
export function shortenActivations(graph) {
  for (const clip of graph.nodes.filter((node) => node.opType === 'Clip')) {
    const { source } = scalarStep(graph, graph.producerOf(clip.input[0]), 'Add');
    graph.producerOf(clip.input[0]).input = [];
    const type = onnx.AttributeProto.AttributeType.FLOAT;
    clip.opType = 'HardSigmoid';
    clip.input = [source];
    clip.attribute = [
      { name: 'alpha', type, f: 1 / 6 },
      { name: 'beta', type, f: 0.5 },
    ];
    const [product] = graph.consumersOf(clip.output[0]);
    graph.bypass(graph.consumersOf(product.output[0])[0], product.output[0]);
  }
}

/** Moves each learnt `x · scale + shift` into the weights of the convolution before or after it. */
export function foldScales(graph) {
  for (const node of [...graph.nodes]) {
    const scale = scalarStep(graph, node, 'Mul');
    const [next] = scale ? graph.consumersOf(node.output[0]) : [];
    const shift = scalarStep(graph, next, 'Add');
    if (!shift) continue;
    const before = graph.producerOf(scale.source);
    const after = graph.consumersOf(next.output[0]);
    if (before.opType === 'Conv') {
      graph.changeInput(before, 1, (weight) => weight * scale.value);
      graph.changeInput(before, 2, (bias) => bias * scale.value + shift.value);
      graph.bypass(next, scale.source);
      node.input = [];
    } else if (after.every(({ opType }) => opType === 'Conv')) {
      const weights = after.map((conv) => graph.constant(conv.input[1]));
      for (const conv of after) graph.changeInput(conv, 1, (weight) => weight * scale.value);
      node.input = [];
      // A wider kernel also reads padding, which the shift must not reach.
      if (weights.some(({ dims }) => dims[2] > 1)) {
        next.input = [scale.source, graph.addConstant([shift.value / scale.value], [1])];
        continue;
      }
      after.forEach((conv, index) => {
        const { values, dims } = weights[index];
        const sumOf = (row) => values.subarray(row * dims[1], (row + 1) * dims[1]).reduce((a, b) => a + b);
        graph.changeInput(conv, 2, (bias, row) => bias + shift.value * sumOf(row));
      });
      graph.bypass(next, scale.source);
    }
  }
}
