import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { ADVERT_REACH_KM } from "@waidkreis/contracts/rules/adverts";
import type { Advert } from "@waidkreis/contracts/schemas/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { deleteRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { sendOrQueue } from "../../hooks/data/write";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useQueuedForRecord } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { periodOf, standingOf } from "../../utils/advert-wording";
import { ActionStrip } from "../common/action-strip";
import { Button } from "../common/button";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { PlaceMap } from "../map/place-map";
import { QueuedItems } from "../outbox/queued-items";
import { AdvertCard } from "./advert-card";

type Step = (typeof advertRoutes)["submit" | "withdraw"];

function take(step: Step, { id, title }: Advert, success: string): Promise<unknown> {
  return sendOrQueue(step, { params: { id } }, { label: title, success });
}

export function AdvertScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRecord(advertRoutes, id);
  const queued = useQueuedForRecord(id, ...Object.values(advertRoutes));
  const draft = read.data?.status === "draft" && read.data;
  return (
    <Screen
      title={t("adverts.advert")}
      footer={
        draft && (
          <Button
            label={t("adverts.submit")}
            onPress={() => take(advertRoutes.submit, draft, t("adverts.submitted"))}
          />
        )
      }
    >
      <QueuedItems items={queued} />
      <Loaded read={read}>{(advert) => <AdvertDetail advert={advert} />}</Loaded>
    </Screen>
  );
}

function AdvertDetail({ advert }: { advert: Advert }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const openRecordForm = useOpenRecordForm();
  const format = useFormat();
  const { status, ...look } = standingOf(advert, format.today());
  const { id, title } = advert;

  async function remove(): Promise<void> {
    const question = { title: t("adverts.deleteTitle"), message: t("adverts.deleteMessage", { title }) };
    if (await deleteRecord(advertRoutes, id, { ...question, label: title })) back();
  }

  return (
    <>
      <Note {...look} title={t(`adverts.status.${status}`)} text={t(`adverts.statusHint.${status}`)} />
      <ActionStrip
        actions={[
          { icon: "pencil-outline", label: t("common.edit"), onPress: () => openRecordForm("AdvertForm", id) },
          !["draft", "ended"].includes(status) && {
            icon: "undo-variant",
            label: t("adverts.withdraw"),
            onPress: () => take(advertRoutes.withdraw, advert, t("adverts.withdrawn")),
          },
          { icon: "trash-can-outline", label: t("common.delete"), onPress: remove, danger: true },
        ]}
      />
      <AdvertCard advert={advert} />
      <FactsCard facts={[{ label: t("adverts.period"), value: periodOf(advert, format) }]} />
      <Section title={t("adverts.place")}>
        <PlaceMap place={advert} icon="storefront-outline" radiusMetres={ADVERT_REACH_KM * 1000} />
      </Section>
    </>
  );
}
