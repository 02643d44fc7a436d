import type { Concern } from "@waidkreis/contracts/rules/stand-condition";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CONCERN_MARKS } from "../../constants/facilities";
import type { Occupancy } from "../../hooks/reservations/use-occupancy";
import { Row } from "../common/layout";
import { StatusTag } from "../common/status";

export interface FacilityState {
  concerns: Concern[];
  occupancy?: Occupancy;
}

export function FacilityTags({ concerns, occupancy }: FacilityState): ReactNode {
  const { t } = useTranslation();
  if (concerns.length === 0 && !occupancy) return null;
  return (
    <Row wrap gap="xs" style={{ maxWidth: "100%" }}>
      {occupancy && <StatusTag text={occupancy.text} tone={occupancy.tone} icon={occupancy.icon} />}
      {concerns.map((concern) => (
        <StatusTag
          key={concern}
          text={t(`facilities.concerns.${concern}`)}
          tone={CONCERN_MARKS[concern].color}
          icon={CONCERN_MARKS[concern].icon}
        />
      ))}
    </Row>
  );
}
