import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFieldViewRef } from "../../../hooks/form/use-scroll-to-error";
import { describeProblem } from "../../../i18n/describe";
import { AppText } from "../app-text";
import { Column } from "../layout";

export interface FrameProps {
  label: string;
  hint?: string;
  /** Says so in the label. */
  optional?: boolean;
  /** Shares a wrapping row with its neighbours. */
  grow?: boolean;
}

export interface FieldProps<Values extends FieldValues, Valid> extends FrameProps {
  control: Control<Values, unknown, Valid>;
  name: FieldPath<Values>;
}

/** The label above a control, and its hint or problem below. */
export function Field({
  label,
  hint,
  optional,
  grow,
  problem,
  children,
}: FrameProps & { problem?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const viewRef = useFieldViewRef(Boolean(problem));
  return (
    <Column ref={viewRef} collapsable={false} gap="xs" style={grow && styles.grow}>
      <AppText variant="smallStrong" color="muted">
        {optional ? t("common.optional", { label }) : label}
      </AppText>
      {children}
      {problem ? (
        <AppText variant="smallStrong" color="danger" role="alert">
          {describeProblem(problem)}
        </AppText>
      ) : null}
      {hint ? <AppText variant="small">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1, flexBasis: 136 } });
