import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { ADVERT_REACH_KM } from "@waidkreis/contracts/rules/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import { useList } from "../../hooks/data/use-read";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { periodOf, standingOf } from "../../utils/advert-wording";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { Icon } from "../common/icon";
import { ListCard } from "../common/list-card";
import { ListScreen } from "../common/list-screen";
import { StatusTag } from "../common/status";
import { TitleRow } from "../common/title-row";
import { Picture } from "../media/picture";
import { QueuedItems } from "../outbox/queued-items";

export function AdvertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const read = useList(advertRoutes.list);
  const queued = useQueued(...Object.values(advertRoutes));
  return (
    <ListScreen
      title={t("adverts.title")}
      read={read}
      header={
        <>
          <TitleRow title={t("adverts.title")} />
          <QueuedItems items={queued} />
        </>
      }
      renderItem={(advert) => {
        const { status, ...look } = standingOf(advert, format.today());
        return (
          <ListCard
            title={advert.title}
            subtitle={periodOf(advert, format)}
            leading={
              advert.imageKey ? (
                <Picture of={advert.imageKey} style={styles.thumbnail} />
              ) : (
                <Card fill="sand" style={styles.thumbnail}>
                  <Icon name="storefront-outline" color="quiet" size={40} />
                </Card>
              )
            }
            onPress={() => open("Advert", { id: advert.id })}
          >
            <StatusTag {...look} text={t(`adverts.status.${status}`)} />
          </ListCard>
        );
      }}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t("adverts.emptyTitle")}
          text={t("adverts.emptyText", { km: ADVERT_REACH_KM })}
        />
      }
      footer={<Button icon="plus" label={t("adverts.add")} onPress={() => open("AdvertForm")} />}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 64, borderRadius: RADIUS } });
