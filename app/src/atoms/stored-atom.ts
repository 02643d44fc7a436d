import { atom, type WritableAtom } from "jotai";
import { readStored, writeStored } from "../services/storage";
import { store } from "./store";

const loading: Promise<void>[] = [];

/** An atom that outlives the app. It belongs to the device, not to a user. */
export function storedAtom<Value>(name: string, initial: Value): WritableAtom<Value, [Value], void> {
  const key = `preference:${name}`;
  const held = atom(initial);
  loading.push(readStored<Value>(key).then((value) => store.set(held, value ?? initial)));
  return atom(
    (get) => get(held),
    (_, set, value: Value) => {
      set(held, value);
      void writeStored(key, value);
    },
  );
}

export async function storedAtomsLoaded(): Promise<void> {
  await Promise.allSettled(loading);
}
