import type { HarvestFacts } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "../common/status";
import { RoleContacts } from "../contact/role-contacts";

/** Whom to call about a wolf kill, or a wild boar that was found dead. */
export function CarcassAdvice({ species, category }: Pick<HarvestFacts, "species" | "category">): ReactNode {
  const { t } = useTranslation();
  const roles = [
    category === "wolfKill" && ("wolfOfficer" as const),
    category !== "shot" && species === "wildBoar" && ("swineFever" as const),
  ];
  return roles
    .filter((role) => role !== false)
    .map((role) => (
      <Note key={role} tone="warning" text={t(`harvest.advice.${role}`)}>
        <RoleContacts role={role} />
      </Note>
    ));
}
