import type { Defect } from "@waidkreis/contracts/schemas/facilities";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CONCERN_MARKS } from "../../constants/facilities";
import { useFormat } from "../../hooks/common/use-format";
import { clearDefect } from "../../hooks/facility/facility-actions";
import { useMay, useUser } from "../../hooks/session/use-user";
import { attachmentsOf } from "../../services/attachment";
import { dotted } from "../../utils/format";
import { Button } from "../common/button";
import { Row } from "../common/layout";
import { Note } from "../common/status";
import { Gallery } from "../media/gallery";

export function DefectNote({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useMay("admin");
  const mayClear = useUser().id === defect.userId || isAdmin;
  const [showsPhotos, setShowsPhotos] = useState(false);
  const hiddenPhotos = showsPhotos ? 0 : defect.photoKeys.length;
  const clearLabel = t(isAdmin ? "facilities.defects.mended" : "facilities.defects.withdraw");

  return (
    <Note
      tone="warning"
      icon={CONCERN_MARKS.defective.icon}
      title={defect.description}
      text={dotted(defect.authorName ?? t("facilities.deletedUser"), format.day(defect.createdAt))}
    >
      {showsPhotos && <Gallery attachments={attachmentsOf(defect.photoKeys)} />}
      {(hiddenPhotos > 0 || mayClear) && (
        <Row wrap gap="none" justify="flex-end">
          {hiddenPhotos > 0 && (
            <Button
              look="quiet"
              icon="image-outline"
              label={t("facilities.defects.photos", { count: hiddenPhotos })}
              onPress={() => setShowsPhotos(true)}
            />
          )}
          {mayClear && (
            <Button
              look="quiet"
              icon={isAdmin ? "check" : "undo"}
              label={clearLabel}
              onPress={() => clearDefect(defect, clearLabel)}
            />
          )}
        </Row>
      )}
    </Note>
  );
}
