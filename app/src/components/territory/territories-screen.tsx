import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { deleteRecord } from "../../hooks/data/record-writes";
import { useList } from "../../hooks/data/use-read";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useQueued } from "../../hooks/outbox/use-queued";
import { dotted } from "../../utils/format";
import { writeHectares } from "../../utils/map/coordinates";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { ListScreen } from "../common/list-screen";
import { QueuedItems } from "../outbox/queued-items";
import { NewTerritoryButtons } from "./new-territory-buttons";

function TerritoryCard({ territory }: { territory: Territory }): ReactNode {
  const { t } = useTranslation();
  const openRecordForm = useOpenRecordForm();
  const format = useFormat();
  const { id, name, hectares, holes } = territory;
  const deletion = {
    label: name,
    title: t("map.territories.deleteTitle", { name }),
    message: t("map.territories.deleteText"),
  };
  return (
    <ListCard
      title={name}
      subtitle={dotted(
        writeHectares(hectares, format),
        holes.length > 0 && t("map.territories.holes", { count: holes.length }),
      )}
      trailing={
        <Row gap="none">
          <IconButton
            icon="pencil-outline"
            color="primary"
            label={t("map.territories.edit", { name })}
            onPress={() => openRecordForm("TerritoryEditor", id)}
          />
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t("map.territories.delete", { name })}
            onPress={() => deleteRecord(territoryRoutes, id, deletion)}
          />
        </Row>
      }
    />
  );
}

export function TerritoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useList(territoryRoutes.list);
  const queued = useQueued(territoryRoutes.create, territoryRoutes.update, territoryRoutes.remove);
  const territories = read.data ?? [];
  const total = territories.reduce((sum, { hectares }) => sum + hectares, 0);

  return (
    <ListScreen
      title={t("map.territories.title")}
      read={read}
      header={
        <>
          {territories.length > 0 && (
            <Card fill="sand" gap="none" padding="lg">
              <AppText variant="label">{t("map.territories.total", { count: territories.length })}</AppText>
              <AppText variant="figure">{writeHectares(total, format)}</AppText>
            </Card>
          )}
          <QueuedItems items={queued} />
        </>
      }
      renderItem={(territory) => <TerritoryCard territory={territory} />}
      empty={
        <EmptyState icon="vector-polygon" title={t("map.territories.none")} text={t("map.territories.noneForAdmin")} />
      }
      footer={<NewTerritoryButtons />}
    />
  );
}
