import type { PushTopic } from "@waidkreis/contracts/schemas/account";
import type { Notice, UnreadNotices } from "@waidkreis/contracts/schemas/notices";

export interface Delivery {
  /** What is new since the last delivery, newest first. */
  arrived: Notice[];
  unread: UnreadNotices;
}

export interface PushGateway {
  /** Hands over the device's token. A failure is logged, and never thrown. */
  register(token: string): Promise<void>;
  setTopics(topics: PushTopic[]): Promise<void>;
  /** Calls the handler whenever the signed-in user's unread notices change. Returns the way to stop. */
  onReceive(handler: (delivery: Delivery) => void): () => void;
}
