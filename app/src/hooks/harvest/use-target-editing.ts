import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { classKey } from "@waidkreis/contracts/rules/harvest-totals";
import { targetHeads, type HarvestLine, type HarvestTarget } from "@waidkreis/contracts/schemas/harvest";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm, notifyFailure } from "../../atoms/feedback-atoms";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { readNumber } from "../../utils/typed-values";
import { sendOrQueue } from "../data/write";
import { useQueued } from "../outbox/use-queued";
import { useHarvestWords } from "./use-harvest-words";

interface TargetEditing {
  text: string;
  unreadable: boolean;
  /** The newest change to this target that is still in the outbox. */
  unsent: OutboxItem | undefined;
  type(text: string): void;
  commit(): void;
}

/** A target that is edited in place. It is saved when its box, or the screen, is left. */
export function useTargetEditing(season: string, line: HarvestLine): TargetEditing {
  const { t } = useTranslation();
  const words = useHarvestWords();
  const [typed, setTyped] = useState<string>();
  // Shown from saving until the overview has caught up.
  const [saved, setSaved] = useState<{ from: number | null; to: number | null }>();
  if (saved && saved.from !== line.target) setSaved(undefined);

  const unsent = useQueued(harvestRoutes.setTarget).findLast(
    ({ input: { body } }) => body.season === season && classKey(body as HarvestTarget) === classKey(line),
  );
  const known = unsent && !unsent.refusal ? unsent.input.body.target : line.target;
  const current = saved ? saved.to : known;
  const text = typed ?? String(current ?? "");
  const target = text.trim() ? targetHeads.safeParse(readNumber(text)).data : null;

  function agreesToLower(heads: number): Promise<boolean> {
    return confirm({
      title: t("harvest.targets.lowerTitle"),
      message: t("harvest.targets.lowerMessage", { game: words.game(line), shot: line.shot, target: heads }),
      confirmLabel: t("harvest.targets.lower"),
      keepOnNavigation: true,
    });
  }

  async function save(): Promise<void> {
    if (target === undefined) return;
    setTyped(undefined);
    if (target === current || (target !== null && target < line.shot && !(await agreesToLower(target)))) return;
    setSaved({ from: line.target, to: target });
    const body = { season, species: line.species, ageClass: line.ageClass, target };
    const label = t(target === null ? "harvest.targets.cleared" : "harvest.targets.set", {
      game: words.game(line),
      target,
    });
    const stored = await sendOrQueue(harvestRoutes.setTarget, { body }, { label, success: label }).catch(notifyFailure);
    if (!stored) setSaved(undefined);
  }

  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => void saveOnLeaving(), []);

  return { text, unreadable: target === undefined, unsent, type: setTyped, commit: () => void save() };
}
