import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { outboxItemsAtom } from "../../atoms/outbox-atoms";
import { SPACE } from "../../constants/theme";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay, useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Emblem } from "../common/emblem";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";
import { InboxButton } from "../notices/inbox-button";

export function HomeBar(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const { group } = useUser();
  const isMember = useMay("member");
  const unsent = useAtomValue(outboxItemsAtom).length;
  return (
    <>
      <Row grow style={{ paddingLeft: SPACE.sm }}>
        <Emblem size={36} />
        <AppText variant="strong" numberOfLines={2} grow>
          {group?.name ?? "Waidkreis"}
        </AppText>
      </Row>
      {unsent > 0 && (
        <IconButton icon="tray-arrow-up" label={t("outbox.title")} count={unsent} onPress={() => open("Outbox")} />
      )}
      {isMember && <InboxButton />}
      {!group && <IconButton icon="cog-outline" label={t("account.settings.title")} onPress={() => open("Settings")} />}
    </>
  );
}
