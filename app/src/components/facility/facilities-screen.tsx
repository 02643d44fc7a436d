import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FACILITY_ICONS } from "../../constants/facilities";
import { useList } from "../../hooks/data/use-read";
import { useConcerns } from "../../hooks/facility/use-concerns";
import { useTerritories } from "../../hooks/map/use-territories";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useOccupancy } from "../../hooks/reservations/use-occupancy";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { SearchInput } from "../common/input";
import { ListScreen } from "../common/list-screen";
import { QueuedItems } from "../outbox/queued-items";
import { FacilityCard } from "./facility-card";

export function FacilitiesScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const [search, setSearch] = useState("");
  const read = useList(facilityRoutes.list);
  const territories = useTerritories();
  const occupancy = useOccupancy();
  const { concernsAbout } = useConcerns();
  const queued = useQueued(facilityRoutes.create, facilityRoutes.update, facilityRoutes.remove);

  const rows = useMemo(() => {
    const { compare } = new Intl.Collator(i18n.language, { numeric: true });
    return read.data
      ?.map((facility) => ({ ...facility, territory: territoryAt(territories, facility)?.name ?? "" }))
      .sort((one, other) => compare(one.name, other.name));
  }, [read.data, territories, i18n.language]);
  const matches = rows?.filter(
    ({ name, type, territory }) => !search || matchesSearch(search, name, territory, t(`facilities.types.${type}`)),
  );

  return (
    <ListScreen
      title={t("facilities.title")}
      read={{ ...read, data: matches }}
      header={
        <>
          <SearchInput label={t("facilities.search")} value={search} onChange={setSearch} />
          <QueuedItems items={queued} />
        </>
      }
      renderItem={(row) => (
        <FacilityCard
          facility={row}
          detail={row.territory}
          concerns={concernsAbout(row)}
          occupancy={occupancy.get(row.id)}
        />
      )}
      empty={
        rows?.length ? (
          <EmptyState icon="magnify" title={t("common.noMatches")} />
        ) : (
          <EmptyState
            icon={FACILITY_ICONS.hide}
            title={t("facilities.none")}
            text={t(isAdmin ? "facilities.noneForAdmin" : "facilities.noneForMember")}
          />
        )
      }
      footer={isAdmin && <Button icon="plus" label={t("facilities.form.new")} onPress={() => open("FacilityEditor")} />}
    />
  );
}
