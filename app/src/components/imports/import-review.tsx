import type { ImportProblem } from "@waidkreis/contracts/schemas/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SPACE } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import type { Offered, Ticks } from "../../hooks/imports/use-ticks";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Column, Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { ListScreen } from "../common/list-screen";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { Toggle } from "../common/toggle";
import type { ReadFile } from "./import-flow";
import { ProblemNote } from "./problem-note";

interface Offer {
  item: Offered;
  label: string;
  hint: string;
}

interface OfferList {
  title: string;
  offers: Offer[];
}

interface Props {
  file: ReadFile<{ problems: ImportProblem[] }>;
  lists: OfferList[];
  ticks: Ticks;
  onSave(): Promise<void>;
  /** Stands above the lists. */
  children?: ReactNode;
}

/** What a file holds, with a tick for each entry and the button that saves the ticked ones. */
export function ImportReview({ file, lists, ticks, onSave, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, fileName, preview, pickAnother } = file;
  const items = lists.flatMap(({ offers }) => offers.map(({ item }) => item));
  const count = items.filter(ticks.isTicked).length;
  const nothingNew = items.every(({ known }) => known);
  const rows = lists
    .flatMap((list) => (list.offers.length > 0 ? [list, ...list.offers] : []))
    .map((row, index) => ({ ...row, id: String(index) }));

  return (
    <ListScreen
      title={t(`imports.${kind}.title`)}
      read={{ data: rows, error: null, updatedAt: 0, refetch: () => Promise.resolve() }}
      header={
        <>
          <ListCard
            icon="file-outline"
            title={fileName}
            trailing={
              <AppText variant="smallStrong" color="quiet">
                {t("imports.change")}
              </AppText>
            }
            onPress={pickAnother}
          />
          {nothingNew && <Note text={t(items.length > 0 ? "imports.nothingNew" : "imports.nothingUsable")} />}
          {items.length > 0 && children}
          <ProblemNote problems={preview.problems} />
        </>
      }
      typeOf={(row) => ("offers" in row ? "heading" : "offer")}
      renderItem={(row) =>
        "offers" in row ? (
          <ListHeading list={row} ticks={ticks} />
        ) : row.item.known ? (
          <KnownEntry label={row.label} hint={t(`imports.${kind}.known`)} />
        ) : (
          <Card padding="sm">
            <Toggle
              role="checkbox"
              label={row.label}
              hint={row.hint}
              value={ticks.isTicked(row.item)}
              onChange={(ticked) => ticks.tick([row.item], ticked)}
            />
          </Card>
        )
      }
      empty={null}
      footer={
        nothingNew ? (
          <Button icon="folder-open-outline" label={t("imports.pickAnother")} onPress={pickAnother} />
        ) : (
          <Button icon="check" label={t(`imports.${kind}.save`, { count })} disabled={count === 0} onPress={onSave} />
        )
      }
    />
  );
}

/** An entry that the group already has, aligned with the check boxes around it. */
function KnownEntry({ label, hint }: Omit<Offer, "item">): ReactNode {
  return (
    <Card padding="sm">
      <Row gap="md" style={{ paddingVertical: SPACE.xs }}>
        <Icon name="minus" color="muted" size={28} />
        <Column gap="none" grow>
          <AppText color="muted">{label}</AppText>
          <AppText variant="small">{hint}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

function ListHeading({ list: { title, offers }, ticks }: { list: OfferList; ticks: Ticks }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fresh = offers.map(({ item }) => item).filter(({ known }) => !known);
  const allTicked = fresh.every(ticks.isTicked);
  const label = t(allTicked ? "imports.tickNone" : "imports.tickAll");
  return (
    <Section
      title={`${title} (${format.number(offers.length)})`}
      action={
        fresh.length > 1 && (
          <Button
            look="quiet"
            label={label}
            aria-label={`${title}: ${label}`}
            onPress={() => ticks.tick(fresh, !allTicked)}
          />
        )
      }
    />
  );
}
