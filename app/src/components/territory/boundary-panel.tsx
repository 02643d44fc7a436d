import { hectaresOf, shapeProblem } from "@waidkreis/contracts/rules/polygon";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import type { BoundaryEditor } from "../../hooks/map/use-boundary-editor";
import { describeProblem } from "../../i18n/describe";
import { dotted } from "../../utils/format";
import { withoutCorner, withoutHole } from "../../utils/map/boundary-edits";
import { writeHectares } from "../../utils/map/coordinates";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { IconButton } from "../common/icon-button";
import { Column, Row } from "../common/layout";
import { MapPanel } from "../map/map-panel";

interface Props {
  editor: BoundaryEditor;
  hint: string;
  /** Too few points are no fault until the user tries to save. */
  triedToSave: boolean;
}

export function BoundaryPanel({
  editor: { shape, selected, deselect, change, undo },
  hint,
  triedToSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const problem = useMemo(() => shapeProblem(shape), [shape]);
  const hectares = useMemo(() => hectaresOf(shape), [shape]);
  const shownProblem = (triedToSave || problem !== "tooFewPoints") && problem;

  if (selected) {
    return (
      <MapPanel>
        <Row>
          <AppText grow>{t("map.editor.moveHint")}</AppText>
          <IconButton icon="close" label={t("common.cancel")} onPress={deselect} />
        </Row>
        <Row wrap>
          <Button
            grow
            look="danger"
            label={t("map.editor.removeCorner")}
            onPress={() => change(withoutCorner(shape, selected))}
          />
          {selected.ring > 0 && (
            <Button
              grow
              look="danger"
              label={t("map.editor.removeHole")}
              onPress={() => change(withoutHole(shape, selected))}
            />
          )}
        </Row>
      </MapPanel>
    );
  }

  return (
    <MapPanel fill={shownProblem ? "dangerSoft" : "card"}>
      <Row>
        <Column gap="none" grow>
          <AppText variant="strong">
            {dotted(
              t("map.editor.corners", { count: shape.polygon.length }),
              !problem && writeHectares(hectares, format),
            )}
          </AppText>
          {shownProblem ? (
            <AppText variant="smallStrong" color="danger" role="alert">
              {describeProblem(shownProblem)}
            </AppText>
          ) : (
            (!undo || problem) && <AppText variant="small">{hint}</AppText>
          )}
        </Column>
        <IconButton
          icon="undo"
          color="primary"
          fill="primarySoft"
          label={t("map.editor.undo")}
          disabled={!undo}
          onPress={() => undo?.()}
        />
      </Row>
    </MapPanel>
  );
}
