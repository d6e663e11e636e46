import { Storage } from "expo-sqlite/kv-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

/**
 * Without a persistence adapter, Firebase Auth on a phone signs the user out at every launch. The calls are
 * synchronous because `localStorage` uses the same store, and a synchronous call during an asynchronous open
 * would open its file twice.
 */
export const authPersistence: Persistence = getReactNativePersistence({
  getItem: async (key) => Storage.getItemSync(key),
  setItem: async (key, value) => Storage.setItemSync(key, value),
  async removeItem(key) {
    Storage.removeItemSync(key);
  },
});
