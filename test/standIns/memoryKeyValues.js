/** Stands in for AsyncStorage. Set `failsWrites` to refuse every write. */
export function createMemoryKeyValues() {
  const items = new Map();
  return {
    failsWrites: false,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (this.failsWrites) throw new Error("Storage is full");
      items.set(key, value);
    },
  };
}
