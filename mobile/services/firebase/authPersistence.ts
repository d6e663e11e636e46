import { AsyncStorage } from "expo-sqlite/kv-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

/** Without a persistence adapter, Firebase Auth on a phone signs the user out at every launch. */
export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
