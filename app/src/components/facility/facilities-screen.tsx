import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { matchesSearch } from "@waidkreis/contracts/rules/search";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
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

/** The point-in-polygon test is too slow to run for every facility on mount, so it is lazy and memoized. */
function createTerritoryNameLookup(territories: Territory[]): (facility: Facility) => string {
  const namesByFacility = new WeakMap<Facility, string>();
  return (facility) => {
    const name = namesByFacility.get(facility) ?? territoryAt(territories, facility)?.name ?? "";
    namesByFacility.set(facility, name);
    return name;
  };
}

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
    return read.data?.slice().sort((one, other) => compare(one.name, other.name));
  }, [read.data, i18n.language]);
  const getTerritoryName = useMemo(() => createTerritoryNameLookup(territories), [territories]);
  const matches = rows?.filter(
    (row) => !search || matchesSearch(search, row.name, getTerritoryName(row), t(`facilities.types.${row.type}`)),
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
          detail={getTerritoryName(row)}
          concerns={concernsAbout(row)}
          occupancy={occupancy.get(row.id)}
        />
      )}
      empty={
        rows?.length ? (
          <EmptyState icon="magnify" title={t("common.noMatches")} />
        ) : (
          <EmptyState
            icon={ICON_BY_FACILITY_TYPE.hide}
            title={t("facilities.none")}
            text={t(isAdmin ? "facilities.noneForAdmin" : "facilities.noneForMember")}
          />
        )
      }
      footer={isAdmin && <Button icon="plus" label={t("facilities.form.new")} onPress={() => open("FacilityEditor")} />}
    />
  );
}
