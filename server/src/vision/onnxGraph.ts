import {basename} from 'node:path';
import {create, toBinary, type MessageInitShape} from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
} from 'onnx-buf';
import type {Weights} from './weights';

export const INPUT = 'input';
export const OUTPUT = 'output';

/** A fraction is an ONNX float; any other number is an integer. */
type Attribute = number | number[] | string;

/** Each method adds to the graph and returns the name of the value that it yields. */
export interface Graph {
  weights: Weights;
  weight(name: string): string;
  integers(values: number[]): string;
  fraction(value: number): string;
  op(type: string, inputs: string[], attributes?: Record<string, Attribute>): string;
}

function attributeOf(
  name: string,
  value: Attribute,
): MessageInitShape<typeof AttributeProtoSchema> {
  if (typeof value === 'string') return {name, type: AttributeType.STRING, s: Buffer.from(value)};
  if (Array.isArray(value)) return {name, type: AttributeType.INTS, ints: value.map(BigInt)};
  return Number.isInteger(value)
    ? {name, type: AttributeType.INT, i: BigInt(value)}
    : {name, type: AttributeType.FLOAT, f: value};
}

/** An ONNX model of a few kilobytes, whose weights stay in the safetensors file as external data. */
export function buildModel(
  weights: Weights,
  input: {type: 'FLOAT' | 'INT32'; shape: number[]},
  describe: (graph: Graph) => string,
): Uint8Array {
  const node: MessageInitShape<typeof NodeProtoSchema>[] = [];
  const constants = new Map<string, MessageInitShape<typeof TensorProtoSchema>>();
  const constant = (name: string, tensor: MessageInitShape<typeof TensorProtoSchema>): string => {
    constants.set(name, {...tensor, name});
    return name;
  };

  const result = describe({
    weights,
    weight(name) {
      const {shape, start: offset, length} = weights.get(name);
      const place = {location: basename(weights.path), offset, length};
      return constant(name, {
        dataType: DataType.FLOAT,
        dims: shape.map(BigInt),
        dataLocation: DataLocation.EXTERNAL,
        externalData: Object.entries(place).map(([key, value]) => ({key, value: String(value)})),
      });
    },
    integers: values =>
      constant(`[${values.join()}]`, {
        dataType: DataType.INT64,
        dims: [BigInt(values.length)],
        int64Data: values.map(BigInt),
      }),
    fraction: value => constant(String(value), {dataType: DataType.FLOAT, floatData: [value]}),
    op(opType, inputs, attributes = {}) {
      const output = `${opType}_${node.length}`;
      const attribute = Object.entries(attributes).map(([name, value]) => attributeOf(name, value));
      node.push({opType, input: inputs, output: [output], attribute});
      return output;
    },
  });
  node.push({opType: 'Identity', input: [result], output: [OUTPUT]});

  const dim = input.shape.map(size => ({value: {case: 'dimValue', value: BigInt(size)} as const}));
  const model = create(ModelProtoSchema, {
    irVersion: 9n,
    opsetImport: [{version: 20n}],
    graph: {
      name: 'siglip',
      node,
      initializer: [...constants.values()],
      input: [
        {
          name: INPUT,
          type: {
            value: {case: 'tensorType', value: {elemType: DataType[input.type], shape: {dim}}},
          },
        },
      ],
      output: [{name: OUTPUT}],
    },
  });
  return toBinary(ModelProtoSchema, model);
}
