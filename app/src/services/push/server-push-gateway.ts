import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { arrivals, NOTICE_WAIT_SECONDS } from "@waidkreis/contracts/rules/notices";
import type { UnreadNotices } from "@waidkreis/contracts/schemas/notices";
import { AppState } from "react-native";
import type { ApiError } from "../../api/api-error";
import { callApi } from "../../api/client";
import type { Delivery, PushGateway } from "./push-gateway";

const TIMEOUT_MS = (NOTICE_WAIT_SECONDS + LIMITS.timeoutSeconds) * 1000;
const RETRY_MS = 3_000;

/** Keeps one request waiting at the server for as long as the app is in front. */
function onReceive(handler: (delivery: Delivery) => void): () => void {
  let known: UnreadNotices | undefined;
  let asking = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    asking.abort();
    clearTimeout(retry);
  }

  async function ask(stamp?: string): Promise<void> {
    stop();
    if (AppState.currentState === "background") return;
    asking = new AbortController();
    const options = { signal: asking.signal, timeout: TIMEOUT_MS };
    const unread = await callApi(noticeRoutes.unread, { query: { stamp } }, options).catch(() => undefined);
    if (options.signal.aborted) return;
    if (!unread) {
      // Spread out, so that a restarted server does not get all apps at once.
      retry = setTimeout(() => void ask(), RETRY_MS * (0.5 + Math.random()));
      return;
    }
    void ask(unread.stamp);
    if (unread.stamp === known?.stamp) return;
    const arrived = arrivals(known, unread, Date.now());
    known = unread;
    handler({ arrived, unread });
  }

  const appState = AppState.addEventListener("change", () => void ask());
  void ask();
  return () => {
    appState.remove();
    stop();
  };
}

/** Push without a vendor: everything goes to and comes from our own server. */
export const serverPushGateway: PushGateway = {
  onReceive,
  async register(token) {
    await callApi(noticeRoutes.registerDevice, { body: { token } }).catch(({ code }: ApiError) =>
      console.info(`The device's push token was not registered: ${code}`),
    );
  },
  async setTopics(topics) {
    await callApi(noticeRoutes.setTopics, { body: { topics } });
  },
};
