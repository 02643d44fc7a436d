import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { stateOfEntry, useRegisterEntry } from "../../../hooks/board/use-register";
import { sendOrQueue } from "../../../hooks/data/write";
import { useQueued } from "../../../hooks/outbox/use-queued";
import { useNavigate } from "../../../hooks/routing/use-navigate";
import { useMay, useUser } from "../../../hooks/session/use-user";
import { Button } from "../../common/button";
import { ListCard } from "../../common/list-card";
import { Note } from "../../common/status";
import { QueuedItems } from "../../outbox/queued-items";
import { ENTRY_LOOKS } from "./entry-card";

/** Heads the opportunities with the state of the member's own entry. */
export function RegisterBanner(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const entry = useRegisterEntry(useUser().id);
  const queued = useQueued(boardRoutes.joinRegister);
  const state = entry ? stateOfEntry(entry) : undefined;

  function join(): Promise<unknown> {
    const options = { label: t("board.register.entry"), success: t("board.register.asked") };
    return sendOrQueue(boardRoutes.joinRegister, { body: { id: randomUUID() } }, options);
  }

  return (
    <>
      <QueuedItems items={queued} />
      {entry !== undefined && queued.length === 0 && (
        <Note {...(state && ENTRY_LOOKS[state])} text={t(`board.register.own.${state ?? "none"}`)}>
          {(!entry || entry.declined) && (
            <Button label={t(entry ? "board.register.askAgain" : "board.register.join")} onPress={join} />
          )}
        </Note>
      )}
      {isAdmin && (
        <ListCard icon="account-check-outline" title={t("board.register.manage")} onPress={() => open("Register")} />
      )}
    </>
  );
}
