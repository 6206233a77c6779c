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
