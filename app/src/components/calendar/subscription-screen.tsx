import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { confirm } from "../../atoms/feedback-atoms";
import { copyText } from "../../hooks/common/share-text";
import { useRead } from "../../hooks/data/use-read";
import { send } from "../../hooks/data/write";
import { openOtherApp } from "../../services/other-apps";
import { ActionStrip } from "../common/action-strip";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Note } from "../common/status";

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(eventRoutes.subscription);
  const offer = (
    <EmptyState
      icon="calendar-sync-outline"
      title={t("events.subscription.offerTitle")}
      text={t("events.subscription.offerText")}
    >
      <Button
        label={t("events.subscription.create")}
        onPress={() => send(eventRoutes.subscribe).then(() => read.refetch())}
      />
    </EmptyState>
  );
  return (
    <Screen title={t("events.subscription.title")}>
      <Loaded read={read}>{({ url }) => (url ? <Subscription url={url} /> : offer)}</Loaded>
    </Screen>
  );
}

function Subscription({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();

  async function giveUp(how: "replace" | "end"): Promise<void> {
    const agreed = await confirm({
      title: t(`events.subscription.${how}.title`),
      message: t("events.subscription.oldAddressStops"),
      confirmLabel: t(`events.subscription.${how}.action`),
      destructive: true,
    });
    const route = how === "replace" ? eventRoutes.subscribe : eventRoutes.unsubscribe;
    if (agreed) await send(route, {}, t(`events.subscription.${how}.done`));
  }

  return (
    <>
      {Platform.OS !== "android" && (
        <Button
          icon="calendar-import"
          label={t("events.subscription.open")}
          onPress={() => openOtherApp(url.replace(/^https?/, "webcal"), t("events.subscription.cannotOpen"))}
        />
      )}
      <FactsCard facts={[{ label: t("events.subscription.address"), value: url, wide: true }]} />
      <ActionStrip
        actions={[
          { icon: "content-copy", label: t("events.subscription.copy"), onPress: () => copyText(url) },
          { icon: "autorenew", label: t("events.subscription.replace.action"), onPress: () => giveUp("replace") },
          { icon: "link-off", label: t("events.subscription.end.action"), onPress: () => giveUp("end"), danger: true },
        ]}
      />
      <Note icon="lock-outline" text={t("events.subscription.private")} />
      <Section title={t("events.subscription.howTitle")}>
        <AppText>{t("events.subscription.howApple")}</AppText>
        <AppText>{t("events.subscription.howGoogle")}</AppText>
        <AppText>{t("events.subscription.howOutlook")}</AppText>
        <AppText color="muted">{t("events.subscription.delay")}</AppText>
      </Section>
    </>
  );
}
