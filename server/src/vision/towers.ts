import {buildModel, INPUT, type Graph} from './onnxGraph';
import type {Weights} from './weights';

/** SigLIP's two transformers (arXiv:2303.15343), each yielding one unit vector. Values are [tokens, width]. */
export interface Tower {
  model: Uint8Array;
  inputShape: number[];
}

interface Layout {
  graph: Graph;
  width: number;
  heads: number;
}

const LAYER_NORM_EPSILON = 1e-6;

function parameters(graph: Graph, name: string): string[] {
  return [graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)];
}

function linear(graph: Graph, name: string, x: string): string {
  return graph.op('Gemm', [x, ...parameters(graph, name)], {transB: 1});
}

function norm(graph: Graph, name: string, x: string): string {
  return graph.op('LayerNormalization', [x, ...parameters(graph, name)], {
    epsilon: LAYER_NORM_EPSILON,
  });
}

function feedForward(graph: Graph, name: string, normName: string, x: string): string {
  const wide = linear(graph, `${name}.mlp.fc1`, norm(graph, `${name}.${normName}`, x));
  const activated = graph.op('Gelu', [wide], {approximate: 'tanh'});
  return graph.op('Add', [x, linear(graph, `${name}.mlp.fc2`, activated)]);
}

function attend({graph, width, heads}: Layout, query: string, key: string, value: string): string {
  const byHead = (x: string, perm: number[]): string =>
    graph.op('Transpose', [graph.op('Reshape', [x, graph.integers([-1, heads, width / heads])])], {
      perm,
    });
  const products = graph.op('MatMul', [byHead(query, [1, 0, 2]), byHead(key, [1, 2, 0])]);
  const scaled = graph.op('Mul', [products, graph.fraction(Math.sqrt(heads / width))]);
  const mixed = graph.op('MatMul', [graph.op('Softmax', [scaled]), byHead(value, [1, 0, 2])]);
  const byToken = graph.op('Transpose', [mixed], {perm: [1, 0, 2]});
  return graph.op('Reshape', [byToken, graph.integers([-1, width])]);
}

function encode(layout: Layout, tower: string, tokens: string): string {
  const {graph} = layout;
  let x = graph.op('Add', [tokens, graph.weight(`${tower}.embeddings.position_embedding.weight`)]);
  for (
    let n = 0;
    graph.weights.names.includes(`${tower}.encoder.layers.${n}.layer_norm1.bias`);
    n++
  ) {
    const layer = `${tower}.encoder.layers.${n}`;
    const normed = norm(graph, `${layer}.layer_norm1`, x);
    const project = (part: string): string =>
      linear(graph, `${layer}.self_attn.${part}_proj`, normed);
    const attended = attend(layout, project('q'), project('k'), project('v'));
    x = graph.op('Add', [x, linear(graph, `${layer}.self_attn.out_proj`, attended)]);
    x = feedForward(graph, layer, 'layer_norm2', x);
  }
  return x;
}

/** A learned probe attends over the patches. Its three projections are stored stacked. */
function pool(layout: Layout, head: string, patches: string): string {
  const {graph, width} = layout;
  const project = (third: number, x: string): string => {
    const rows = [graph.integers([third * width]), graph.integers([(third + 1) * width])];
    const slice = (part: string): string =>
      graph.op('Slice', [graph.weight(`${head}.attention.in_proj_${part}`), ...rows]);
    return graph.op('Gemm', [x, slice('weight'), slice('bias')], {transB: 1});
  };
  const probe = graph.op('Reshape', [graph.weight(`${head}.probe`), graph.integers([1, width])]);
  const attended = attend(layout, project(0, probe), project(1, patches), project(2, patches));
  const pooled = linear(graph, `${head}.attention.out_proj`, attended);
  return feedForward(graph, head, 'layernorm', pooled);
}

function positionsOf(weights: Weights, tower: string): {tokens: number; width: number} {
  const {shape} = weights.get(`${tower}.embeddings.position_embedding.weight`);
  const [tokens = 0, width = 0] = shape;
  return {tokens, width};
}

/** Takes a square of RGB bytes as floats, row by row. */
export function imageTower(weights: Weights, heads: number): Tower {
  const {tokens, width} = positionsOf(weights, 'vision_model');
  const patching = 'vision_model.embeddings.patch_embedding';
  const patch = weights.get(`${patching}.weight`).shape[3] ?? 0;
  const edge = Math.sqrt(tokens) * patch;
  const inputShape = [1, edge, edge, 3];
  const model = buildModel(weights, {type: 'FLOAT', shape: inputShape}, graph => {
    const layout = {graph, width, heads};
    const planes = graph.op('Transpose', [INPUT], {perm: [0, 3, 1, 2]});
    const middle = graph.fraction(127.5);
    const signed = graph.op('Div', [graph.op('Sub', [planes, middle]), middle]);
    const grid = graph.op('Conv', [signed, ...parameters(graph, patching)], {
      strides: [patch, patch],
    });
    const patches = graph.op('Transpose', [
      graph.op('Reshape', [grid, graph.integers([width, -1])]),
    ]);
    const encoded = norm(
      graph,
      'vision_model.post_layernorm',
      encode(layout, 'vision_model', patches),
    );
    return graph.op('LpNormalization', [pool(layout, 'vision_model.head', encoded)]);
  });
  return {model, inputShape};
}

/** Takes token ids padded to full length, and reads the last position, as in training. */
export function textTower(weights: Weights, heads: number): Tower {
  const {tokens, width} = positionsOf(weights, 'text_model');
  const inputShape = [tokens];
  const model = buildModel(weights, {type: 'INT32', shape: inputShape}, graph => {
    const vocabulary = graph.weight('text_model.embeddings.token_embedding.weight');
    const words = graph.op('Gather', [vocabulary, INPUT]);
    const encoded = encode({graph, width, heads}, 'text_model', words);
    const last = graph.op('Gather', [encoded, graph.integers([-1])]);
    const head = linear(graph, 'text_model.head', norm(graph, 'text_model.final_layer_norm', last));
    return graph.op('LpNormalization', [head]);
  });
  return {model, inputShape};
}
