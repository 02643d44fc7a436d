import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { language as languages } from "@waidkreis/contracts/schemas/common";
import { legalPage } from "@waidkreis/contracts/schemas/operations";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageAtom, themeChoiceAtom, type ColorSchemeSetting } from "../../atoms/preference-atoms";
import { shareArchive } from "../../hooks/media/share-archive";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { signOut } from "../../hooks/session/account-actions";
import { useMay, useUser } from "../../hooks/session/use-user";
import { Card } from "../common/card";
import { Chips } from "../common/chips";
import { Field } from "../common/fields/field";
import { Icon } from "../common/icon";
import { ListCard } from "../common/list-card";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { MapSettings } from "../map/map-settings";
import { NoticeSettings } from "../notices/notice-settings";

const THEMES: ColorSchemeSetting[] = ["system", "light", "dark"];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();
  const isMember = useMay("member");
  const isAdmin = useMay("admin");
  const [language, setLanguage] = useAtom(languageAtom);
  const [theme, setTheme] = useAtom(themeChoiceAtom);
  return (
    <Screen title={t("account.settings.title")}>
      <Card gap="md">
        <Field label={t("account.settings.language")}>
          <Chips
            label={t("account.settings.language")}
            options={languages.options.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
            value={language}
            onChange={setLanguage}
          />
        </Field>
        <Field label={t("account.settings.theme")}>
          <Chips
            label={t("account.settings.theme")}
            options={THEMES.map((value) => ({ value, label: t(`account.settings.themes.${value}`) }))}
            value={theme}
            onChange={setTheme}
          />
        </Field>
      </Card>
      {isMember && <NoticeSettings />}
      <MapSettings />
      <Section title={t("account.settings.account")}>
        <ListCard
          icon="account-edit-outline"
          title={t("account.settings.rename")}
          subtitle={user.displayName}
          onPress={() => open("Rename")}
        />
        {isAdmin && (
          <ListCard
            icon="tune-variant"
            title={t("account.group.title")}
            subtitle={user.group?.name}
            onPress={() => open("GroupSettings")}
          />
        )}
        {isMember && (
          <ListCard icon="eye-off-outline" title={t("moderation.hidden.title")} onPress={() => open("Hidden")} />
        )}
        <ListCard
          icon="download-outline"
          title={t("account.export.own")}
          onPress={() => shareArchive(accountRoutes.export, `Waidkreis ${user.displayName}.zip`)}
        />
        {isAdmin && (
          <ListCard
            icon="folder-download-outline"
            title={t("account.export.group")}
            subtitle={t("account.export.groupHint")}
            onPress={() => shareArchive(groupRoutes.export, `Waidkreis ${user.group?.name}.zip`)}
          />
        )}
        <ListCard icon="logout" title={t("account.signOut.action")} subtitle={user.email} onPress={signOut} />
        <ListCard
          leading={<Icon name="delete-outline" color="danger" />}
          title={t("account.remove.title")}
          onPress={() => open("DeleteAccount")}
        />
      </Section>
      <Section title={t("account.legal.title")}>
        {legalPage.options.map((page) => (
          <ListCard
            key={page}
            icon="text-box-outline"
            title={t(`account.legal.${page}`)}
            onPress={() => open("Legal", { page })}
          />
        ))}
      </Section>
    </Screen>
  );
}
