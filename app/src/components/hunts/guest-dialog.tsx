import { id, title } from "@waidkreis/contracts/schemas/common";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useUser } from "../../hooks/session/use-user";
import type { Hunter } from "../../utils/hunts/seating";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";
import { ChoiceField } from "../common/fields/choice-field";
import { TextField } from "../common/fields/text-field";

const guest = z.object({ guestName: title, userId: id });

interface Props {
  hunters: Hunter[];
  /** The member who announced the guest. Without one the dialog asks. */
  hostId: string | undefined;
  onNamed(named: z.infer<typeof guest>): void;
  onClose(): void;
}

export function GuestDialog({ hunters, hostId, onNamed, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { control, submit } = useAppForm({
    schema: guest,
    defaultValues: { guestName: "", userId: hostId ?? user.id },
    asksBeforeLeaving: false,
    onSubmit: onNamed,
  });
  const hosts = new Map(hunters.map(({ userId, userName }) => [userId, userName]));
  return (
    <Dialog
      title={hostId ? t("hunts.guestOf", { name: hosts.get(hostId) }) : t("hunts.anotherGuest")}
      onClose={onClose}
      buttons={<Button grow label={t("hunts.seatGuest")} onPress={() => submit()} />}
    >
      <TextField
        control={control}
        name="guestName"
        label={t("hunts.guestName")}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      {!hostId && (
        <ChoiceField
          select
          control={control}
          name="userId"
          label={t("hunts.host")}
          hint={t("hunts.hostHint")}
          options={[...hosts].map(([value, label]) => ({ value, label }))}
        />
      )}
    </Dialog>
  );
}
