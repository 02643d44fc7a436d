import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ComponentType, ReactNode } from "react";
import { useRecord } from "../../hooks/data/use-read";
import { RecordEditor } from "../common/record-editor";

/** Makes a screen of a form that needs the facility named in the path. */
export function screenAboutFacility(
  Form: ComponentType<{ facility: Facility }>,
): (params: { id: string }) => ReactNode {
  return function ScreenAboutFacility({ id }) {
    const read = useRecord(facilityRoutes, id);
    return (
      <RecordEditor id={id} read={read}>
        {(baseline) => baseline && <Form facility={read.data ?? baseline} />}
      </RecordEditor>
    );
  };
}
