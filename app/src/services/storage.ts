import AsyncStorage from "@react-native-async-storage/async-storage";

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : JSON.parse(text);
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return value === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readAllStored<Value>(prefix: string): Promise<Value[]> {
  const keys = await keysUnder(prefix);
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.flatMap(([, text]) => (text === null ? [] : [JSON.parse(text)]));
}

export async function removeAllStored(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
