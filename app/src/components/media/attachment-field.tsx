import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { PICTURES, type Accepted } from "@waidkreis/contracts/rules/media";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useAttachments } from "../../hooks/media/use-attachments";
import type { Attachment } from "../../services/attachment";
import { sourcesFor, type Source } from "../../services/picking/sources";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";
import { Field, type FieldProps } from "../common/fields/field";
import { Icon } from "../common/icon";
import { Row } from "../common/layout";
import { Progress } from "../common/progress";
import { Note } from "../common/status";
import { Touchable } from "../common/touchable";
import { AttachmentTile, TILE_SIDE } from "./attachment-tile";

const ADD_ICONS = { image: "camera-plus-outline", video: "video-plus-outline", file: "paperclip-plus" } as const;

const SOURCE_ICONS: Record<Source, IconName> = {
  takePhoto: "camera-outline",
  recordVideo: "video-outline",
  library: "image-multiple-outline",
  files: "folder-open-outline",
};

interface Props<Values extends FieldValues, Valid> extends FieldProps<Values, Valid> {
  accept?: Accepted;
  max?: number;
  onChange?(attachments: Attachment[]): void;
}

/** Edits a form's `attachmentList`. */
export function AttachmentField<Values extends FieldValues, Valid>({
  control,
  name,
  accept = PICTURES,
  max = LIMITS.attachments,
  onChange,
  ...frame
}: Props<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const value: Attachment[] = field.value;
  const [sources, setSources] = useState<Source[]>();
  const { add, remove, progress, problems } = useAttachments({
    fieldName: name,
    value,
    accept,
    max,
    onChange(attachments) {
      field.onChange(attachments);
      onChange?.(attachments);
    },
  });
  const wanted = (["image", "video"] as const).find((only) => accept.kinds.every((kind) => kind === only)) ?? "file";

  async function offerSources(): Promise<void> {
    const [first, ...others] = await sourcesFor(accept);
    if (first) return others.length > 0 ? setSources([first, ...others]) : add(first);
  }

  function choose(source: Source): Promise<void> {
    setSources(undefined);
    return add(source);
  }

  return (
    <Field {...frame} problem={fieldState.error?.message}>
      <Row wrap align="flex-start">
        {value.map((attachment, index) => (
          <AttachmentTile
            key={attachment.key}
            attachment={attachment}
            number={index + 1}
            onRemove={() => remove(attachment.key)}
          />
        ))}
        {value.length < max && (
          <Touchable
            onPress={offerSources}
            style={[
              styles.add,
              value.length === 0 && styles.alone,
              { borderColor: fieldState.error ? colors.danger : colors.outline },
            ]}
          >
            <Icon name={ADD_ICONS[wanted]} color="primary" size={28} />
            <AppText variant="smallStrong" color="primary" center>
              {t(`media.add.${wanted}`)}
            </AppText>
          </Touchable>
        )}
      </Row>
      {progress !== undefined && (
        <>
          <AppText variant="small">{t("media.compressing", { percent: Math.round(progress * 100) })}</AppText>
          <Progress fraction={progress} label={t("media.preparing")} />
        </>
      )}
      {problems.length > 0 && <Note tone="danger" text={problems.join("\n")} />}
      {sources && (
        <Dialog title={t(`media.add.${wanted}`)} onClose={() => setSources(undefined)}>
          {sources.map((source) => (
            <Button
              key={source}
              look="secondary"
              icon={SOURCE_ICONS[source]}
              label={t(`media.sources.${source}`)}
              onPress={() => choose(source)}
            />
          ))}
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  add: {
    minHeight: TILE_SIDE,
    maxWidth: "100%",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  alone: { flexGrow: 1 },
});
