import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { CONTACT_ROLES } from "@waidkreis/contracts/rules/contact-roles";
import { contactFields, type Contact } from "@waidkreis/contracts/schemas/contacts";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteRecord, saveRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { roleLook } from "../../utils/contact-directory";
import { Button } from "../common/button";
import { OpenChoiceField } from "../common/fields/open-choice-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { RecordEditor } from "../common/record-editor";

export function ContactFormScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordEditor id={id} read={useRecord(contactRoutes, id)}>
      {(contact) => <ContactForm contact={contact} />}
    </RecordEditor>
  );
}

function ContactForm({ contact }: { contact?: Contact }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const [deleted, setDeleted] = useState(false);
  const form = useAppForm({
    asksBeforeLeaving: !deleted,
    schema: contactFields,
    defaultValues: contact ?? { role: "", name: "", phone: "", email: "", note: "" },
    onSubmit: (body, draft) => saveRecord(contactRoutes, contact, body, { label: body.name, draft }).then(back),
  });
  const { control } = form;

  // Leaves one render later, when the form no longer guards its input.
  useEffect(() => {
    if (deleted) back();
  }, [deleted, back]);

  async function remove({ id, name }: Contact): Promise<void> {
    const question = { title: t("contacts.deleteTitle"), message: t("contacts.deleteMessage", { name }) };
    setDeleted(await deleteRecord(contactRoutes, id, { ...question, label: name }));
  }

  return (
    <FormScreen title={t(contact ? "contacts.edit" : "contacts.add")} form={form}>
      <TextField control={control} name="name" label={t("contacts.name")} autoCapitalize="words" />
      <OpenChoiceField
        control={control}
        name="role"
        label={t("contacts.role")}
        options={CONTACT_ROLES.map((value) => ({ value, ...roleLook(value, t) }))}
        otherLabel={t("contacts.otherRole")}
        otherPrompt={t("contacts.otherRolePrompt")}
      />
      <TextField control={control} name="phone" kind="phone" label={t("contacts.phone")} optional />
      <TextField control={control} name="email" kind="email" label={t("common.email")} optional />
      <TextField
        control={control}
        name="note"
        label={t("contacts.note")}
        hint={t("contacts.noteHint")}
        multiline
        optional
      />
      {contact && (
        <Button look="danger" icon="trash-can-outline" label={t("contacts.delete")} onPress={() => remove(contact)} />
      )}
    </FormScreen>
  );
}
