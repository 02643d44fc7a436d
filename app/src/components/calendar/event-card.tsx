import { eventDays } from "@waidkreis/contracts/rules/event-days";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { kindLook, turnoutOf, whenOf } from "../../utils/event-wording";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Column, Row } from "../common/layout";
import { ReplyTag } from "./reply-tag";

/** With a caption, the card is a banner. */
export function EventCard({ event, caption }: { event: GroupEvent; caption?: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const { first } = eventDays(event, format.timeZone);
  return (
    <Card fill={caption ? "sand" : "card"} onPress={() => open("Event", { id: event.id })}>
      <Row gap="none">
        <Card aria-hidden fill={caption ? "card" : "sand"} gap="none" padding="sm" style={styles.leaf}>
          <Icon name={kindLook(event.kind, t).icon} color="primary" />
          <AppText variant="title">{Number(first.slice(8))}</AppText>
        </Card>
        <Column gap="xs" grow>
          {caption ? <AppText variant="label">{caption}</AppText> : null}
          <Column gap="none">
            <AppText variant="strong" numberOfLines={3}>
              {event.title}
            </AppText>
            <Row gap="none">
              <Column gap="none" grow>
                <AppText variant="small" color="ink">
                  {whenOf(event, format, t)}
                </AppText>
                {event.place ? (
                  <AppText variant="small" numberOfLines={2}>
                    {event.place}
                  </AppText>
                ) : null}
              </Column>
              <Icon name="chevron-right" color="muted" />
            </Row>
          </Column>
          <Row wrap>
            <ReplyTag event={event} />
            {event.replies.yes > 0 && <AppText variant="small">{turnoutOf(event, t)}</AppText>}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  leaf: { minWidth: 52, marginRight: SPACE.md, alignItems: "center", alignSelf: "flex-start" },
});
