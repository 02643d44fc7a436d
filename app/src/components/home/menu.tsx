import type { ParseKeys } from "i18next";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../constants/icons";
import { useNavigate } from "../../hooks/routing/use-navigate";
import type { ScreenName, ScreenParams } from "../../navigation/screens";
import { ListCard } from "../common/list-card";
import { Section } from "../common/section";

type PlainScreen = { [Name in ScreenName]: object extends ScreenParams[Name] ? Name : never }[ScreenName];
export type MenuEntry = [screen: PlainScreen, icon: IconName, title: ParseKeys];

interface Props {
  title: string;
  entries: MenuEntry[];
  counts?: Partial<Record<PlainScreen, number>>;
}

export const Menu = memo(function Menu({ title, entries, counts }: Props): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  return (
    <Section title={title}>
      {entries.map(([screen, icon, key]) => (
        <ListCard
          key={screen}
          icon={icon}
          title={t(key as "common.back")}
          count={counts?.[screen]}
          onPress={() => open(screen)}
        />
      ))}
    </Section>
  );
});
