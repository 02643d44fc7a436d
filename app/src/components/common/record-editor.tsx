import type { ReactNode } from "react";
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

/** Lets one form create and edit: it renders at once for a new record, and for an existing one when that is there. */
export function RecordEditor<Data>({ id, read, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (!id || read.data) return children(id ? read.data : undefined);
  return (
    <Screen title={t("common.edit")}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
