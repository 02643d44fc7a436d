import { importRoutes } from "@waidkreis/contracts/routes/imports";
import type { ContactPreview } from "@waidkreis/contracts/schemas/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { notify } from "../../atoms/feedback-atoms";
import { send } from "../../hooks/data/write";
import { useTicks } from "../../hooks/imports/use-ticks";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { roleLook } from "../../utils/contact-directory";
import { dotted } from "../../utils/format";
import { ImportFlow, type ReadFile } from "./import-flow";
import { ImportReview } from "./import-review";

export function ContactImportScreen(): ReactNode {
  return <ImportFlow kind="contacts" route={importRoutes.previewContacts} Review={ContactReview} />;
}

function ContactReview(file: ReadFile<ContactPreview>): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const ticks = useTicks();
  const { items } = file.preview;
  const offers = items.map((item) => ({
    item,
    label: item.name,
    hint: [dotted(item.role && roleLook(item.role, t).label, item.phone), item.email].filter(Boolean).join("\n"),
  }));

  async function save(): Promise<void> {
    const { added } = await send(importRoutes.saveContacts, { body: { items: items.filter(ticks.isTicked) } });
    notify(t("imports.contacts.saved", { count: added }));
    back();
  }

  return (
    <ImportReview file={file} lists={[{ title: t("imports.contacts.list"), offers }]} ticks={ticks} onSave={save} />
  );
}
