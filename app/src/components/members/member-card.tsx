import type { Member } from "@waidkreis/contracts/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Card } from "../common/card";
import { ListCard } from "../common/list-card";
import { StatusTag } from "../common/status";
import { JoinRequestButtons } from "./join-request-buttons";

/** Someone who asks to join can be approved or declined right on the card. */
export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const { id, displayName: name, email, role, status } = member;

  return (
    <Card padding="none" gap="none" role="group" aria-label={name}>
      <ListCard
        leading={status !== "pending" && <Avatar name={name} />}
        title={name}
        onPress={() => open("Member", { id })}
      >
        <AppText variant="small" numberOfLines={status === "pending" ? undefined : 1}>
          {status === "pending" ? email : dotted(t(`members.roles.${role}`), email)}
        </AppText>
        {status !== "active" && (
          <StatusTag
            tone={status === "pending" ? "warning" : "danger"}
            icon={status === "pending" ? "timer-sand" : "cancel"}
            text={t(`members.statuses.${status}`)}
          />
        )}
      </ListCard>
      {status === "pending" && <JoinRequestButtons member={member} style={styles.buttons} />}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: SPACE.md, paddingTop: 0 } });
