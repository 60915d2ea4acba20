import { onnx } from 'onnx-proto';

const IR_VERSION = 8;
const OPSET_VERSION = 17;

export const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

/** A string names a dynamic dimension. */
type Shape = (number | string)[];

function describeValue(
  name: string,
  elemType: onnx.TensorProto.DataType,
  shape: Shape,
): onnx.IValueInfoProto {
  const dim = shape.map((size) => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

/** Collects the nodes of an ONNX graph. Each `add` method returns the name of the value that it defines. */
export class GraphBuilder {
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];
  private readonly nodes: onnx.INodeProto[] = [];

  addInput(name: string, dataType: onnx.TensorProto.DataType, shape: Shape): string {
    this.inputs.push(describeValue(name, dataType, shape));
    return name;
  }

  private addConstant(dataType: onnx.TensorProto.DataType, dims: number[], data: ArrayBufferView): string {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.constants.push({ name, dataType, dims, rawData });
    return name;
  }

  addFloats(values: readonly number[]): string {
    return this.addConstant(DataType.FLOAT, [values.length], Float32Array.from(values));
  }

  addScalar(value: number): string {
    return this.addConstant(DataType.FLOAT, [], Float32Array.of(value));
  }

  addInt8Matrix(rows: readonly ArrayLike<number>[]): string {
    const columnCount = rows[0].length;
    const values = new Int8Array(rows.length * columnCount);
    rows.forEach((row, index) => values.set(row, index * columnCount));
    return this.addConstant(DataType.INT8, [rows.length, columnCount], values);
  }

  addInt32s(...values: number[]): string {
    return this.addConstant(DataType.INT32, [values.length], Int32Array.from(values));
  }

  /** Adds the int64 list that operators take as a shape or as axes. */
  addInt64s(...values: number[]): string {
    return this.addConstant(DataType.INT64, [values.length], BigInt64Array.from(values, BigInt));
  }

  addNode(opType: string, inputs: string[], integerAttributes: Record<string, number> = {}): string {
    const name = `value_${this.nodes.length}`;
    const attribute = Object.entries(integerAttributes).map(([key, value]) => ({
      name: key,
      type: AttributeType.INT,
      i: value,
    }));
    this.nodes.push({ opType, input: inputs, output: [name], attribute });
    return name;
  }

  setFloatOutput(name: string, value: string, shape: Shape): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push(describeValue(name, DataType.FLOAT, shape));
  }

  encodeModel(name: string): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ domain: '', version: OPSET_VERSION }],
      graph: {
        name,
        node: this.nodes,
        initializer: this.constants,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
