import type { Delivery, PushGateway } from "@waidkreis/app/src/services/push/push-gateway";
import type { PushTopic } from "@waidkreis/contracts/schemas/account";
import type { Notice } from "@waidkreis/contracts/schemas/notices";

interface RecordingPushGateway extends PushGateway {
  recorded: { tokens: string[]; topics: PushTopic[][]; pushes: Notice[] };
  /** Delivers a push as if the server had sent it. */
  send(notice: Notice): void;
}

/** Keeps in memory whatever passes through it. With no gateway behind it, nothing leaves the app. */
export function recordingPushGateway(behind?: PushGateway): RecordingPushGateway {
  const recorded: RecordingPushGateway["recorded"] = { tokens: [], topics: [], pushes: [] };
  const receivers = new Set<(delivery: Delivery) => void>();
  return {
    recorded,
    async register(token) {
      recorded.tokens.push(token);
      await behind?.register(token);
    },
    async setTopics(topics) {
      recorded.topics.push(topics);
      await behind?.setTopics(topics);
    },
    onReceive(handler) {
      function receive(delivery: Delivery): void {
        recorded.pushes.push(...delivery.arrived);
        handler(delivery);
      }
      receivers.add(receive);
      const stop = behind?.onReceive(receive);
      return () => {
        receivers.delete(receive);
        stop?.();
      };
    },
    send(notice) {
      const unread = { stamp: notice.id, count: recorded.pushes.length + 1, items: [notice] };
      for (const receive of receivers) receive({ arrived: [notice], unread });
    },
  };
}
