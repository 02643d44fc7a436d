import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { dayOf } from "@waidkreis/contracts/rules/time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useConcerns } from "../../hooks/facility/use-concerns";
import { useReservationsOn } from "../../hooks/reservations/use-reservations";
import { useStands } from "../../hooks/reservations/use-stands";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { SearchInput } from "../common/input";
import { ListScreen } from "../common/list-screen";
import { DayStepper } from "./day-stepper";
import { NoStandsState } from "./no-stands-state";
import { TimelineCard } from "./timeline-card";

const SEARCH_FROM = 8;

/** One day across all stands. */
export function StandTimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = dayOf(now, format.timeZone);
  const [day = today, setDay] = useState<string>();
  const [search, setSearch] = useState("");
  const stands = useStands();
  const { concernsAbout } = useConcerns();
  const reservations = useReservationsOn(day);
  const all = reservations.data;
  const rows =
    all &&
    stands.data
      ?.filter(({ name }) => matchesSearch(search, name))
      .map((stand) => ({ ...stand, taken: all.filter((held) => held.facilityId === stand.id) }));

  const header = (
    <>
      <Card padding="xs">
        <DayStepper day={day} onChange={setDay} />
      </Card>
      {(stands.data?.length ?? 0) >= SEARCH_FROM && (
        <SearchInput label={t("reservations.timeline.search")} value={search} onChange={setSearch} />
      )}
      {day >= today && Boolean(rows?.length) && <AppText variant="small">{t("reservations.timeline.hint")}</AppText>}
    </>
  );

  return (
    <ListScreen
      title={t("reservations.timeline.title", { day: format.day(day) })}
      read={{ ...(stands.data ? reservations : stands), data: rows }}
      header={header}
      renderItem={(stand) => (
        <TimelineCard stand={stand} concerns={concernsAbout(stand)} day={day} taken={stand.taken} now={now} />
      )}
      empty={search ? <EmptyState icon="magnify" title={t("common.noMatches")} /> : <NoStandsState />}
    />
  );
}
