import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import type { MemberPreview } from "@waidkreis/contracts/schemas/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { notify } from "../../atoms/feedback-atoms";
import { send } from "../../hooks/data/write";
import { useTicks } from "../../hooks/imports/use-ticks";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { ImportFlow, type ReadFile } from "./import-flow";
import { ImportReview } from "./import-review";

export function MemberImportScreen(): ReactNode {
  return <ImportFlow kind="members" route={importRoutes.previewMembers} Review={MemberReview} />;
}

function MemberReview(file: ReadFile<MemberPreview>): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const ticks = useTicks();
  const { items } = file.preview;
  const offers = items.map((item) => ({ item, label: item.name || item.email, hint: item.name && item.email }));

  async function invite(): Promise<void> {
    const { invited } = await send(memberRoutes.invite, { body: { items: items.filter(ticks.isTicked) } });
    notify(t("imports.members.saved", { count: invited }));
    back();
  }

  return (
    <ImportReview file={file} lists={[{ title: t("imports.members.people"), offers }]} ticks={ticks} onSave={invite}>
      <AppText color="muted">{t("imports.members.next")}</AppText>
    </ImportReview>
  );
}
