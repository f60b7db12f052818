import protobuf from 'protobufjs';

// The part of ONNX's file format that our models use. Field numbers are the standard's.
const SCHEMA = `
  syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
  message Opset { optional string domain = 1; optional int64 version = 2; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
    repeated Value inputs = 11; repeated Value outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string name = 3;
    optional string op = 4; repeated Attribute attributes = 5; optional string domain = 7;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional string s = 4;
    optional Tensor t = 5; optional Graph g = 6; repeated float floats = 7; repeated int64 ints = 8;
    repeated string strings = 9; optional int32 type = 20;
  }
  message Tensor {
    repeated int64 dims = 1; optional int32 dataType = 2; repeated float floats = 4 [packed = true];
    repeated int32 int32s = 5 [packed = true]; repeated int64 int64s = 7 [packed = true];
    optional string name = 8; optional bytes raw = 9;
  }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 dataType = 1; optional bytes shape = 2; }
`;
const Model = protobuf.parse(SCHEMA).root.lookupType('Model');

export const DATA_TYPES = { Float32Array: 1, Uint8Array: 2, BigInt64Array: 7 };
const ATTRIBUTE_TYPES = { float: 1, integer: 2, text: 3, integers: 7 };

export const decodeModel = (bytes) => Model.decode(bytes);
export const encodeModel = (model) => Model.encode(model).finish();

const OPSETS = [{ version: 20 }, { domain: 'com.microsoft', version: 1 }];

export const modelOf = (graph) => ({ irVersion: 9, opsets: OPSETS, graph });
export const valueOf = (name, dataType = DATA_TYPES.Float32Array) => ({
  name,
  type: { tensor: { dataType } },
});
export const withoutShape = ({ name, type }) => valueOf(name, type.tensor.dataType);

/** A float constant's `{data, dims}`. The bytes are copied, since the file does not align them. */
export function readConstant(graph, name) {
  const { raw, dims } = graph.constants.find((tensor) => tensor.name === name);
  return { data: new Float32Array(new Uint8Array(raw).buffer), dims: dims.map(Number) };
}

/** A node's attribute that is a list of whole numbers. */
export const attributeOf = (node, wanted) =>
  node.attributes.find(({ name }) => name === wanted).ints.map(Number);

export const tensorFrom = (name, { data, dims }) => ({
  name,
  dims,
  dataType: DATA_TYPES[data.constructor.name],
  raw: new Uint8Array(data.buffer),
});

export function attributeFrom([name, value]) {
  if (Array.isArray(value)) return { name, type: ATTRIBUTE_TYPES.integers, ints: value };
  if (Number.isInteger(value)) return { name, type: ATTRIBUTE_TYPES.integer, i: value };
  if (typeof value === 'string') return { name, type: ATTRIBUTE_TYPES.text, s: value };
  return { name, type: ATTRIBUTE_TYPES.float, f: value };
}
