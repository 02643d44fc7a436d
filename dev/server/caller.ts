import type { Server } from "@waidkreis/backend/src/server";
import {
  routeName,
  urlOf,
  type AnswerOf,
  type InputOf,
  type Route,
  type RouteInput,
} from "@waidkreis/contracts/routes/route";
import type { LightMyRequestResponse } from "fastify";
import { deepStrictEqual } from "node:assert";

interface RawInput extends RouteInput {
  /** For a route that takes an upload. */
  file?: { name: string; bytes: Uint8Array | string };
  headers?: Record<string, string>;
}

/** Calls the API in process, as one person or as nobody. */
export interface Caller {
  /** Expects success, and an answer that holds exactly what the route declares. */
  call<R extends Route>(route: R, input?: InputOf<R> & Pick<RawInput, "file">): Promise<AnswerOf<R>>;
  /** Sends anything and returns whatever comes back. */
  attempt(route: Route, input?: RawInput): Promise<LightMyRequestResponse>;
}

function formWith({ name, bytes }: NonNullable<RawInput["file"]>): FormData {
  const form = new FormData();
  form.append("file", new Blob([Buffer.from(bytes)]), name);
  return form;
}

export function callerFor({ app }: Server, token?: string): Caller {
  const attempt: Caller["attempt"] = (route, input = {}) =>
    app.inject({
      method: route.method,
      url: `/api${urlOf(route, input)}`,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...input.headers },
      payload: input.file ? formWith(input.file) : (input.body as object | undefined),
    });

  return {
    attempt,
    async call(route, input) {
      const response = await attempt(route, input as RawInput);
      if (response.statusCode >= 400)
        throw new Error(`${routeName(route)} answered ${response.statusCode}: ${response.body}`);
      if (!route.response) return response.rawPayload as never;
      deepStrictEqual(response.json(), route.response.parse(response.json()));
      return response.json();
    },
  };
}
