import { boardRoutes } from "@waidkreis/contracts/routes/board";
import type { RegisterEntry } from "@waidkreis/contracts/schemas/board";
import { confirm } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";
import { useList } from "../data/use-read";
import { send } from "../data/write";

export function stateOfEntry({ approved, declined }: RegisterEntry): "approved" | "declined" | "waiting" {
  if (approved) return "approved";
  return declined ? "declined" : "waiting";
}

/** Null if that member has no entry, and undefined while that is not known. */
export function useRegisterEntry(userId: string | null): RegisterEntry | null | undefined {
  const { data: entries } = useList(boardRoutes.register);
  return entries && (entries.find((entry) => entry.userId === userId) ?? null);
}

export async function approveEntry({ id, userName: name }: RegisterEntry): Promise<void> {
  const input = { params: { id }, body: { approved: true } };
  await send(boardRoutes.decideEntry, input, i18n.t("board.register.approved", { name }));
}

export async function declineEntry({ id, userName: name }: RegisterEntry, confirmLabel: string): Promise<void> {
  const title = i18n.t("board.register.declineQuestion", { name });
  if (await confirm({ title, message: i18n.t("board.register.declineMessage"), confirmLabel, destructive: true })) {
    await send(boardRoutes.decideEntry, { params: { id }, body: { approved: false } }, i18n.t("common.saved"));
  }
}
