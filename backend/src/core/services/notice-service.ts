import { TOPIC_OF } from "@waidkreis/contracts/rules/notices";
import type { NoticeKind, PersonalKind, PushKind } from "@waidkreis/contracts/schemas/notices";
import type { Executor } from "../../infrastructure/database";
import {
  deleteMessagesAbout,
  deliverToUsers,
  insertMessage,
} from "../../infrastructure/repositories/message-repository";
import type { NewMessage } from "../../infrastructure/schema/notices";
import { wake } from "../../infrastructure/wake-ups";
import type { Actor } from "../context";
import { enqueue } from "../jobs/job";
import { fanOutPush } from "../jobs/notice-jobs";

type Push = { kind: PushKind; targetId: string; title: string };
type Personal = { kind: PersonalKind } & Pick<NewMessage, "groupId" | "targetId" | "title" | "detail" | "at">;

/** Pushes to everyone else in the author's group who follows the topic, once the transaction has committed. */
export async function announce(
  tx: Executor,
  author: Pick<Actor, "id" | "groupId">,
  push: Push,
  leftOut: string[] = [],
): Promise<void> {
  const message = { ...push, groupId: author.groupId, topic: TOPIC_OF[push.kind], awaitsFanOut: true };
  await enqueue(tx, fanOutPush, { messageId: await insertMessage(tx, message), leftOut: [author.id, ...leftOut] });
}

/** Lists a notice, without an alert, for those of these users who are active in the group. */
export async function tell(tx: Executor, userIds: string[], notice: Personal): Promise<void> {
  if (userIds.length === 0) return;
  await deliverToUsers(tx, await insertMessage(tx, notice), userIds);
  await wake(tx, userIds);
}

/** Deletes the notices about these records, or only those of `kind`, including any unsent push or mail. */
export async function withdrawNotices(tx: Executor, targetIds: string[], kind?: NoticeKind): Promise<void> {
  const groupIds = await deleteMessagesAbout(tx, targetIds, kind);
  if (groupIds.length > 0) await wake(tx, groupIds);
}
