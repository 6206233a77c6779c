const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory KeyValueStorage. Like Android's, it accepts a value over 2 MB and then
 * can't read it back.
 *
 * `values` is what is on disk. `intercept(method, key)` runs before each call: throw in
 * it to fail the call, or return a promise to delay it.
 */
export function createFakeStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  let capacity = null;
  const storage = {
    values,
    intercept: () => {},

    /** Makes the named methods fail, until `heal`. */
    fail(...methods) {
      storage.intercept = (method) => {
        if (methods.includes(method)) {
          throw new Error(`${method} failed`);
        }
      };
    },
    heal: () => storage.fail(),

    /** From now on, refuses any write that would take more room than is now in use. */
    fillUp() {
      capacity = storage.text().length;
    },

    /** The next write doesn't land or answer until the returned function is called. */
    holdNextWrite() {
      let land;
      const held = new Promise((resolve) => (land = resolve));
      storage.intercept = (method) => {
        if (method === 'setItem' || method === 'removeItem') {
          storage.heal();
          return held;
        }
      };
      return land;
    },

    /** Spoils the last byte of this text, wherever it is stored. */
    damage(text) {
      values.forEach((value, key) =>
        values.set(key, value.replace(text, `${text.slice(0, -1)}#`)),
      );
    },

    text: () => [...values.values()].join(''),
    keysOf: (kind) => [...values.keys()].filter((key) => key.includes(`:${kind}:`)),

    async getItem(key) {
      await storage.intercept('getItem', key);
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      await storage.intercept('setItem', key);
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (capacity !== null && storage.text().length + growth > capacity) {
        throw new Error('database or disk is full');
      }
      // Values reach the disk as UTF-8, which can't hold half of an emoji.
      values.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      await storage.intercept('removeItem', key);
      values.delete(key);
    },
    async getAllKeys() {
      await storage.intercept('getAllKeys');
      return [...values.keys()];
    },
  };
  return storage;
}
