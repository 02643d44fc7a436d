import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { atom } from "jotai";
import { callApi } from "../api/client";
import { store } from "./store";

/** Whether the last request got an answer. */
export const onlineAtom = atom(true);
/** Incremented, at a limited rate, when the connection returns. */
export const reconnectCountAtom = atom(0);

/** While offline, asks the server whether that is still so. */
export async function probeConnection(): Promise<boolean> {
  if (!store.get(onlineAtom)) await callApi(operationRoutes.alive).catch(() => undefined);
  return store.get(onlineAtom);
}
