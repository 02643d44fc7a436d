import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACE } from "../../constants/theme";
import { useList } from "../../hooks/data/use-read";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useGroupReservations } from "../../hooks/reservations/use-reservations";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Row } from "../common/layout";
import { Note } from "../common/status";
import { ReportHarvestButton } from "../harvest/report-harvest-button";
import { NewTerritoryButtons } from "../territory/new-territory-buttons";
import { MapButton } from "./map-button";
import { MapPanel } from "./map-panel";

/** Without it, a map whose reservations or defects are missing would show every stand as free and safe. */
function MissingDataNote(): ReactNode {
  const { t } = useTranslation();
  const reads = [useList(facilityRoutes.list), useList(facilityRoutes.listDefects), useGroupReservations()];
  const missingReads = reads.filter(({ data }) => !data);
  if (missingReads.length === 0) return null;
  if (missingReads.every(({ error }) => !error)) return <Note text={t("map.loading")} />;
  const retryReads = (): Promise<unknown> => Promise.all(missingReads.map((read) => read.refetch()));
  return (
    <Note tone="danger" text={t("map.incomplete")}>
      <Button look="quiet" icon="refresh" label={t("common.retry")} onPress={retryReads} />
    </Note>
  );
}

/** What floats at the bottom of the map while no pin is selected. */
export function MainActions({ hasTerritory, takenNow }: { hasTerritory: boolean; takenNow: number }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const isNarrow = useWindowDimensions().width < 360;
  const unsent = useQueued(...Object.values(facilityRoutes), ...Object.values(territoryRoutes)).length;
  const unsentText = t("map.unsent", { count: unsent });
  return (
    <>
      <MissingDataNote />
      {unsent > 0 && (
        <MapButton icon="tray-arrow-up" label={unsentText} text={unsentText} onPress={() => open("Outbox")} />
      )}
      {!hasTerritory && (
        <MapPanel padding="lg">
          <AppText variant="heading">{t("map.territories.none")}</AppText>
          <AppText color="muted">
            {t(isAdmin ? "map.territories.noneForAdmin" : "map.territories.noneForMember")}
          </AppText>
          {isAdmin && <NewTerritoryButtons />}
        </MapPanel>
      )}
      <Row style={styles.floating}>
        <ReportHarvestButton style={styles.main} />
        <MapButton
          icon={isNarrow ? undefined : "account-clock-outline"}
          label={t("reservations.out.title")}
          text={t("map.out")}
          count={takenNow}
          onPress={() => open("WhoIsOut")}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  floating: { maxWidth: "100%", pointerEvents: "box-none" },
  main: { flex: 1, paddingHorizontal: SPACE.xs },
});
