import { AbortController, AbortSignal } from "abort-controller/dist/abort-controller";
import FormData from "react-native/Libraries/Network/FormData";

// Node provides more built-ins than Hermes in React Native 0.86. Removing them makes their use fail as on a device.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;

const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

// The polyfills that React Native installs at startup. The Jest preset skips that step.
const nativeGlobals = { AbortController, AbortSignal, FormData, navigator: { product: "ReactNative" } };
for (const [name, value] of Object.entries(nativeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
