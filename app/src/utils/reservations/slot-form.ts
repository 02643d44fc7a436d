import { lengthProblem, slotOf, type SpokenSlot } from "@waidkreis/contracts/rules/slots";
import type { Span } from "@waidkreis/contracts/rules/time";
import { clock, day } from "@waidkreis/contracts/schemas/common";
import * as z from "zod";

const slotFields = z.object({ day, from: clock, until: clock });

/** The span that the three fields stand for, once each of them is well formed. */
export function typedSlot(values: Partial<SpokenSlot>, timeZone: string): Span | undefined {
  const spoken = slotFields.safeParse(values).data;
  return spoken && slotOf(spoken, timeZone);
}

export function slotForm(timeZone: string): typeof slotFields {
  return slotFields.superRefine((values, context) => {
    const slot = typedSlot(values, timeZone);
    const message = slot && lengthProblem(slot);
    if (message) context.addIssue({ code: "custom", path: ["until"], message });
  });
}
