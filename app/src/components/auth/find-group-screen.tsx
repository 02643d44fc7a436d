import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { named } from "@waidkreis/contracts/schemas/account";
import { id } from "@waidkreis/contracts/schemas/common";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useList } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import { changeAccount } from "../../hooks/session/account-actions";
import { Card } from "../common/card";
import { Field } from "../common/fields/field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { SearchInput } from "../common/input";
import { Loaded } from "../common/loaded";
import { Note } from "../common/status";
import { Toggle } from "../common/toggle";

const schema = named.extend({ groupId: id });

export function FindGroupScreen({ name = "" }: { name?: string }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const enabled = groupRoutes.search.query.safeParse({ search }).success;
  const groups = useList(groupRoutes.search, { query: { search } }, { enabled });
  const form = useAppForm({
    schema,
    defaultValues: { displayName: name, groupId: "" },
    asksBeforeLeaving: false,
    onSubmit: (body) => changeAccount(groupRoutes.join, { body }),
  });
  const { value: chosen, onChange: choose } = useController({ control: form.control, name: "groupId" }).field;

  return (
    <FormScreen
      title={t("account.find.title")}
      form={form}
      submitLabel={t("account.find.action")}
      submitDisabled={!groups.data?.some((group) => group.id === chosen)}
    >
      <TextField
        control={form.control}
        name="displayName"
        autoComplete="name"
        autoCapitalize="words"
        label={t("account.name")}
      />
      <Field label={t("account.group.name")} hint={t("account.find.searchHint")}>
        <SearchInput label={t("common.search")} value={search} onChange={setSearch} />
      </Field>
      {enabled && (
        <Loaded read={groups}>
          {(found) =>
            found.length === 0 ? (
              <Note text={t("account.find.none")} />
            ) : (
              <Card role="radiogroup" aria-label={t("account.find.title")}>
                {found.map((group) => (
                  <Toggle
                    key={group.id}
                    role="radio"
                    label={group.name}
                    hint={t(`account.group.types.${group.type}`)}
                    value={group.id === chosen}
                    onChange={() => choose(group.id)}
                  />
                ))}
              </Card>
            )
          }
        </Loaded>
      )}
    </FormScreen>
  );
}
