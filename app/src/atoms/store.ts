import { getDefaultStore } from "jotai";

/** The atoms' values, for code outside components. */
export const store = getDefaultStore();
