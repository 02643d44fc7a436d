import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { checklist, type Checklist } from "@waidkreis/contracts/schemas/imports";
import { useAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { checklistHiddenForAtom } from "../../atoms/checklist-atoms";
import { confirm } from "../../atoms/feedback-atoms";
import { useRead } from "../../hooks/data/use-read";
import { useNavigate, type Navigate } from "../../hooks/routing/use-navigate";
import { useGroup } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { IconButton } from "../common/icon-button";
import { Column, Row } from "../common/layout";
import { Progress } from "../common/progress";

type Step = keyof Checklist;

const STEPS = checklist.keyof().options;

const WAYS: Record<Step, { byHand(navigate: Navigate): void; fromFile?: "MapImport" | "MemberImport" }> = {
  territory: { byHand: ({ open }) => open("TerritoryEditor"), fromFile: "MapImport" },
  stands: { byHand: ({ openTab }) => openTab("Map"), fromFile: "MapImport" },
  targets: { byHand: ({ open }) => open("HarvestOverview") },
  members: { byHand: ({ open }) => open("Invite"), fromFile: "MemberImport" },
};

/** Leads a new admin through the first steps. It shows nothing to others, or once all are done. */
export function MovingInChecklist(): ReactNode {
  const { t } = useTranslation();
  const group = useGroup();
  const [hiddenFor, hideFor] = useAtom(checklistHiddenForAtom);
  const hidden = hiddenFor === group.id;
  const { data: done } = useRead(importRoutes.checklist, undefined, { enabled: !hidden });
  const [chosen, choose] = useState<Step>();
  const left = STEPS.filter((step) => done && !done[step]);

  if (hidden || left.length === 0) return null;

  const unfolded = left.find((step) => step === chosen) ?? left[0];
  const tally = t("imports.checklist.tally", { done: STEPS.length - left.length, all: STEPS.length });

  async function hide(): Promise<void> {
    const question = {
      title: t("imports.checklist.hideQuestion"),
      message: t("imports.checklist.hideMessage"),
      confirmLabel: t("imports.checklist.hide"),
    };
    if (await confirm(question)) hideFor(group.id);
  }

  return (
    <Card fill="sand" role="group" aria-label={t("imports.checklist.title")}>
      <Row>
        <Column gap="none" grow>
          <AppText variant="heading" role="heading" aria-level={2}>
            {t("imports.checklist.title")}
          </AppText>
          <AppText variant="small">{tally}</AppText>
        </Column>
        <IconButton icon="close" color="muted" label={t("imports.checklist.hide")} onPress={hide} />
      </Row>
      <Progress fraction={1 - left.length / STEPS.length} label={tally} />
      {STEPS.map((step) =>
        step === unfolded ? (
          <UnfoldedStep key={step} step={step} />
        ) : (
          <Card key={step} onPress={left.includes(step) ? () => choose(step) : undefined}>
            <StepTitle step={step} done={!left.includes(step)} folded />
          </Card>
        ),
      )}
    </Card>
  );
}

function StepTitle({ step, done, folded }: { step: Step; done?: boolean; folded?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Icon name={done ? "check-circle" : "checkbox-blank-circle-outline"} color={done ? "good" : "muted"} />
      <AppText variant={done ? "body" : "strong"} color={done ? "muted" : "ink"} grow>
        {t(`imports.checklist.${step}.${done ? "done" : "title"}`)}
      </AppText>
      {folded && !done && <Icon name="chevron-down" color="muted" />}
    </Row>
  );
}

function UnfoldedStep({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { byHand, fromFile } = WAYS[step];
  return (
    <Card>
      <StepTitle step={step} />
      <AppText color="muted">{t(`imports.checklist.${step}.text`)}</AppText>
      <Row wrap>
        <Button grow label={t(`imports.checklist.${step}.byHand`)} onPress={() => byHand(navigate)} />
        {fromFile && (
          <Button
            grow
            look="secondary"
            label={t("imports.checklist.fromFile")}
            onPress={() => navigate.open(fromFile)}
          />
        )}
      </Row>
    </Card>
  );
}
