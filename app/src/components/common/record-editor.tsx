import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Read } from "../../hooks/data/use-read";
import { Loaded } from "./loaded";
import { Screen } from "./screen";

interface Props<Data> {
  /** Undefined when the form creates. */
  id: string | undefined;
  read: Read<Data>;
  children(record: Data | undefined): ReactNode;
}

/**
 * Lets one form create and edit: it renders at once for a new record, and for an existing one when that is loaded.
 * `children` keeps getting the first loaded copy, since that is the baseline of the form's values.
 */
export function RecordEditor<Data>({ id, read, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const [baseline, setBaseline] = useState<{ id: string; record: Data }>();
  if (!id) return children(undefined);
  if (baseline?.id === id) return <Fragment key={id}>{children(baseline.record)}</Fragment>;
  if (read.data) setBaseline({ id, record: read.data });
  return (
    <Screen title={t("common.edit")}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
