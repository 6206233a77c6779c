import type { Builder, ByteBuffer } from 'flatbuffers';

/** How one kind of FlatBuffers field is read and written. */
export interface Field<Value> {
  storedAs: 'Int8' | 'Int32' | 'Offset';
  /** `previous` is the field before this one, which is where a union keeps its type. */
  read(file: ByteBuffer, at: number, previous?: unknown): Value;
  /** Returns what its table stores: the number itself, or where the value was written. */
  write(builder: Builder, value: Value, previous?: unknown): number;
}

export type ValueOf<Kind> = Kind extends Field<infer Value> ? Value : never;

const OFFSET_BYTES = 4;

export const byte: Field<number> = {
  storedAs: 'Int8',
  read: (file, at) => file.readUint8(at),
  write: (_, value) => value,
};

export const int: Field<number> = {
  storedAs: 'Int32',
  read: (file, at) => file.readInt32(at),
  write: (_, value) => value,
};

export const text: Field<string> = {
  storedAs: 'Offset',
  read: (file, at) => String(file.__string(at)),
  write: (builder, value) => builder.createString(value),
};

export function numbers<Items extends ArrayBufferView & { length: number }>(
  Items: { new (buffer: ArrayBuffer): Items; BYTES_PER_ELEMENT: number },
  alignment = OFFSET_BYTES,
): Field<Items> {
  return {
    storedAs: 'Offset',
    read(file, at) {
      const start = file.__vector(at);
      const end = start + file.__vector_len(at) * Items.BYTES_PER_ELEMENT;
      return new Items(new Uint8Array(file.bytes().subarray(start, end)).buffer);
    },
    write(builder, items) {
      const bytes = new Uint8Array(items.buffer);
      builder.startVector(Items.BYTES_PER_ELEMENT, items.length, alignment);
      bytes.toReversed().forEach((value) => builder.writeInt8(value));
      return builder.endVector();
    },
  };
}

export function list<Item>(item: Field<Item>): Field<Item[]> {
  return {
    storedAs: 'Offset',
    read: (file, at) =>
      Array.from({ length: file.__vector_len(at) }, (_, index) =>
        item.read(file, file.__vector(at) + index * OFFSET_BYTES),
      ),
    write(builder, items) {
      const offsets = items.map((value) => item.write(builder, value));
      builder.startVector(OFFSET_BYTES, offsets.length, OFFSET_BYTES);
      offsets.reverse().forEach((offset) => builder.addOffset(offset));
      return builder.endVector();
    },
  };
}

export function union<Member>(members: Record<number, Field<Member>>): Field<Member> {
  const memberOf = (type: unknown) => {
    const member = members[Number(type)];
    if (!member) {
      throw new Error(`The schema lacks union type ${type}`);
    }
    return member;
  };
  return {
    storedAs: 'Offset',
    read: (file, at, type) => memberOf(type).read(file, at),
    write: (builder, value, type) => memberOf(type).write(builder, value),
  };
}

/** A table, from its fields in schema order. A field left at its default is absent. */
export function table<Row>(fields: {
  [Name in keyof Row]: Field<Row[Name]>;
}): Field<Partial<Row>> {
  const names = Object.keys(fields) as (keyof Row)[];
  const vtableEntry = (slot: number) => 4 + 2 * slot;
  return {
    storedAs: 'Offset',
    read(file, at) {
      const start = file.__indirect(at);
      const vtableBytes = file.readInt16(start - file.readInt32(start));
      if (vtableBytes > vtableEntry(names.length)) {
        throw new Error(`The schema lacks a field after {${names.join(', ')}}`);
      }
      const row: Partial<Row> = {};
      names.forEach((name, slot) => {
        const offset = file.__offset(start, vtableEntry(slot));
        if (offset > 0) {
          row[name] = fields[name].read(file, start + offset, row[names[slot - 1]!]);
        }
      });
      return row;
    },
    write(builder, row) {
      const present = names.flatMap((name, slot) => {
        const { storedAs, write } = fields[name];
        const value: Row[keyof Row] | undefined = row[name];
        return value === undefined
          ? []
          : { slot, storedAs, stored: write(builder, value, row[names[slot - 1]!]) };
      });
      builder.startObject(names.length);
      for (const { slot, storedAs, stored } of present) {
        builder[`add${storedAs}`](stored);
        builder.slot(slot);
      }
      return builder.endObject();
    },
  };
}
