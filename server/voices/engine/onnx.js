import protobuf from 'protobufjs';

// The part of ONNX's file format that the voice model uses. Field numbers are the standard's.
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
    repeated int64 int64s = 7 [packed = true]; optional string name = 8; optional bytes raw = 9;
  }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 dataType = 1; optional bytes shape = 2; }
`;
const Model = protobuf.parse(SCHEMA).root.lookupType('Model');

export const FLOAT = 1;
export const INT64 = 7;

export const decodeModel = (bytes) => Model.decode(bytes);
export const encodeModel = (model) => Model.encode(model).finish();

export const valueOf = (name, dataType = FLOAT) => ({ name, type: { tensor: { dataType } } });

export function tensorOf(name, data, dims) {
  const raw = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  return { name, dims, dataType: data instanceof Float32Array ? FLOAT : INT64, raw };
}

/** A float tensor's `{data, dims}`. The bytes are copied, since the file does not align them. */
export const readFloats = (tensor) => ({
  data: new Float32Array(new Uint8Array(tensor.raw).buffer),
  dims: tensor.dims.map(Number),
});

const FLOAT_ATTRIBUTES = new Set(['alpha', 'beta', 'epsilon']);

export function attributeOf([name, value]) {
  if (FLOAT_ATTRIBUTES.has(name)) return { name, type: 1, f: value };
  if (typeof value === 'number') return { name, type: 2, i: value };
  if (typeof value === 'string') return { name, type: 3, s: value };
  if (Array.isArray(value)) return { name, type: 7, ints: value };
  return { name, type: 5, g: value };
}
