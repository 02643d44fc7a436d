import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { userStatus } from "@waidkreis/contracts/schemas/account";
import type { Member } from "@waidkreis/contracts/schemas/members";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { useList } from "../../hooks/data/use-read";
import { send } from "../../hooks/data/write";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { SearchInput } from "../common/input";
import { ListScreen } from "../common/list-screen";
import { MemberCard } from "./member-card";

function byStatusThenName(a: Member, b: Member): number {
  return (
    userStatus.options.indexOf(a.status) - userStatus.options.indexOf(b.status) ||
    a.displayName.localeCompare(b.displayName, "de")
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const [search, setSearch] = useState("");
  const read = useList(memberRoutes.list);
  const members = read.data
    ?.filter(({ displayName, email }) => matchesSearch(search, displayName, email))
    .sort(byStatusThenName);
  const pending = members?.filter(({ status }) => status === "pending") ?? [];
  const count = pending.length;
  const activeCount = read.data?.filter(({ status, role }) => status === "active" && role !== "advertiser").length;

  async function approveAll(): Promise<void> {
    const message = t("members.approveAllMessage", { names: pending.map(({ displayName }) => displayName).join(", ") });
    if (!(await confirm({ title: t("members.approveAll", { count }), message, confirmLabel: t("members.approve") })))
      return;
    await send(
      memberRoutes.approve,
      { body: { ids: pending.map(({ id }) => id) } },
      t("members.approvedAll", { count }),
    );
  }

  return (
    <ListScreen
      title={t("members.title")}
      read={{ ...read, data: members }}
      renderItem={(member) => <MemberCard member={member} />}
      typeOf={({ status }) => status}
      header={
        <>
          <SearchInput label={t("members.search")} value={search} onChange={setSearch} />
          {activeCount !== undefined && !search && (
            <AppText variant="small">{t("members.activeCount", { count: activeCount })}</AppText>
          )}
          {count > 1 && (
            <Button look="secondary" icon="check-all" label={t("members.approveAll", { count })} onPress={approveAll} />
          )}
        </>
      }
      empty={<EmptyState icon="account-search-outline" title={t("common.noMatches")} text={t("members.noMatches")} />}
      footer={<Button icon="account-plus-outline" label={t("members.invite.title")} onPress={() => open("Invite")} />}
    />
  );
}
