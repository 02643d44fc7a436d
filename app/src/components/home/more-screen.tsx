import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { outboxItemsAtom } from "../../atoms/outbox-atoms";
import { SPACE } from "../../constants/theme";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay, useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Column, Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { Screen } from "../common/screen";
import { Section } from "../common/section";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();
  const isMember = useMay("member");
  const isAdmin = useMay("admin");
  const unsent = useAtomValue(outboxItemsAtom).length;
  return (
    <Screen title={t("common.tabs.more")}>
      <Row gap="lg" style={{ paddingVertical: SPACE.sm }}>
        <Avatar name={user.displayName} large />
        <Column gap="none" grow>
          <AppText variant="title" role="heading">
            {user.displayName}
          </AppText>
          <AppText variant="small">{user.email}</AppText>
        </Column>
      </Row>
      <Column gap="sm">
        {isMember && (
          <ListCard icon="tray-arrow-up" title={t("outbox.title")} count={unsent} onPress={() => open("Outbox")} />
        )}
        <ListCard icon="cog-outline" title={t("account.settings.title")} onPress={() => open("Settings")} />
      </Column>
      {isAdmin && (
        <Section title={t("common.more.administration")}>
          <ListCard icon="account-group-outline" title={t("members.title")} onPress={() => open("Members")} />
          <ListCard icon="tune-variant" title={t("account.group.title")} onPress={() => open("GroupSettings")} />
        </Section>
      )}
    </Screen>
  );
}
