import { speciesName, type Species } from "@waidkreis/contracts/rules/species";
import type { Notice } from "@waidkreis/contracts/schemas/notices";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageAtom } from "../../atoms/preference-atoms";
import { useFormat } from "../../hooks/common/use-format";
import { NOTICE_KINDS } from "../../hooks/notices/notice-kinds";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { StatusTag } from "../common/status";

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigate = useNavigate();
  const language = useAtomValue(languageAtom);
  const { kind, title, detail, at } = notice;
  const { icon, open } = NOTICE_KINDS[kind];
  const name = kind.startsWith("shot") ? speciesName(title as Species, language) : title;
  const subject = dotted(name, detail);
  return (
    <ListCard icon={icon} title={t(`notices.kinds.${kind}`)} onPress={() => open(navigate, notice.targetId)}>
      {subject ? <AppText numberOfLines={4}>{subject}</AppText> : null}
      {at ? <AppText>{format.dayAndTime(at)}</AppText> : null}
      <Row wrap>
        {!notice.read && <StatusTag tone="good" icon="bell-ring-outline" text={t("notices.unread")} />}
        <AppText variant="small">{format.ago(notice.createdAt)}</AppText>
      </Row>
    </ListCard>
  );
}
