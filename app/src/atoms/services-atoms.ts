import type { AxiosAdapter } from "axios";
import { atom } from "jotai";
import type { ComponentType } from "react";
import type { PushGateway } from "../services/push/push-gateway";

export interface AppServices {
  /** The server's public address, without `/api`. */
  serverUrl: string;
  push: PushGateway;
  /** Carries requests in place of the network. */
  httpAdapter?: AxiosAdapter;
  /** Shown below the sign-in form. It can hand over the token of a mailed link. */
  SignInExtra?: ComponentType<{ onToken(token: string): Promise<void> }>;
}

/** Set by `createApp` before anything renders. */
export const servicesAtom = atom({} as AppServices);
