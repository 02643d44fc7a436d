import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { outboxItemsAtom } from "../../atoms/outbox-atoms";
import { SPACE } from "../../constants/theme";
import { useWaitingCount } from "../../hooks/moderation/use-waiting";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay, useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Column, Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { Screen } from "../common/screen";
import { Menu, type MenuEntry } from "./menu";

const HUNTING: MenuEntry[] = [
  ["FreeGame", "traffic-light-outline", "harvest.free.title"],
  ["MyHarvest", "format-list-checks", "harvest.mine.title"],
  ["WhoIsOut", "binoculars", "reservations.out.title"],
  ["MyReservations", "calendar-clock-outline", "reservations.mine.title"],
];

const GROUP: MenuEntry[] = [
  ["Contacts", "card-account-phone-outline", "contacts.title"],
  ["Documents", "folder-outline", "documents.title"],
  ["Facilities", "map-marker-multiple-outline", "facilities.title"],
];

const APP: MenuEntry[] = [
  ["Outbox", "tray-arrow-up", "outbox.title"],
  ["Settings", "cog-outline", "account.settings.title"],
];

const ADMINISTRATION: MenuEntry[] = [
  ["HarvestOverview", "chart-box-outline", "harvest.overview.title"],
  ["HarvestList", "table-large", "harvest.list.title"],
  ["Members", "account-group-outline", "members.title"],
  ["Territories", "vector-polygon", "map.territories.title"],
  ["StandCondition", "hammer-wrench", "facilities.condition.title"],
  ["Register", "handshake-outline", "board.register.title"],
  ["AdvertReviews", "storefront-outline", "adverts.review.title"],
  ["GroupSettings", "tune-variant", "account.group.title"],
];

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();
  const isMember = useMay("member");
  const isAdmin = useMay("admin");
  const unsent = useAtomValue(outboxItemsAtom).length;
  const waiting = useWaitingCount();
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
      {isAdmin && (
        <ListCard
          icon="clipboard-check-outline"
          title={t("moderation.waiting.title")}
          count={waiting}
          onPress={() => open("Waiting")}
        />
      )}
      {isMember && <Menu title={t("common.more.hunting")} entries={HUNTING} />}
      {isMember && <Menu title={t("common.more.group")} entries={GROUP} />}
      {isAdmin && <Menu title={t("common.more.administration")} entries={ADMINISTRATION} />}
      <Menu title={t("common.more.app")} entries={APP} counts={{ Outbox: unsent }} />
    </Screen>
  );
}
