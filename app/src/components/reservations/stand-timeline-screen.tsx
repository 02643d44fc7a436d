import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { dayOf } from "@waidkreis/contracts/rules/time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FACILITY_ICONS } from "../../constants/facilities";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useReservationsOn } from "../../hooks/reservations/use-reservations";
import { useStands } from "../../hooks/reservations/use-stands";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { Icon } from "../common/icon";
import { SearchInput } from "../common/input";
import { Row } from "../common/layout";
import { ListScreen } from "../common/list-screen";
import { StatusTag } from "../common/status";
import { Touchable } from "../common/touchable";
import { DayStepper } from "./day-stepper";
import { StandDay } from "./stand-day";

const SEARCH_FROM = 8;

/** One day across all stands. */
export function StandTimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const now = useNow();
  const today = dayOf(now, format.timeZone);
  const [day = today, setDay] = useState<string>();
  const [search, setSearch] = useState("");
  const stands = useStands();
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
        <Card gap="none" style={{ paddingTop: 0 }}>
          <Touchable
            onPress={() =>
              stand.closed || day < today
                ? open("Facility", { id: stand.id })
                : open("Reserve", { facilityId: stand.id, day })
            }
          >
            <Row grow>
              <AppText variant="strong" grow>
                {stand.name}
              </AppText>
              {stand.closed && (
                <Row>
                  <StatusTag tone="danger" icon="cancel" text={t("reservations.timeline.closed")} />
                </Row>
              )}
              <Icon name="chevron-right" color="muted" />
            </Row>
          </Touchable>
          <StandDay stand={stand} day={day} taken={stand.taken} now={now} />
        </Card>
      )}
      empty={
        search ? (
          <EmptyState icon="magnify" title={t("common.noMatches")} />
        ) : (
          <EmptyState
            icon={FACILITY_ICONS.hide}
            title={t("reservations.noStands")}
            text={t("reservations.noStandsText")}
          />
        )
      }
    />
  );
}
