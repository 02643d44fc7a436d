import { lineFor, type GameClass } from "@waidkreis/contracts/rules/harvest-totals";
import type { Light } from "@waidkreis/contracts/rules/traffic-light";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import { LAMP_COLORS, LIGHT_LOOKS } from "../../constants/harvest";
import { useHarvestWords } from "../../hooks/harvest/use-harvest-words";
import type { Lights } from "../../hooks/harvest/use-lights";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Column, Row } from "../common/layout";
import { Note, StatusTag } from "../common/status";

const LAMPS = ["red", "amber", "green"] as const;

export function TrafficLight({ light, height }: { light: Light; height: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`harvest.light.colors.${light}`)}>
      <Svg viewBox="0 0 32 80" width={height * 0.4} height={height}>
        <Rect x={0.5} y={0.5} width={31} height={79} rx={7} fill={LAMP_COLORS.housing} stroke={LAMP_COLORS.rim} />
        {LAMPS.map((lamp, index) => (
          <Circle
            key={lamp}
            cx={16}
            cy={16 + index * 24}
            r={lamp === light ? 10.5 : 8}
            fill={LAMP_COLORS[lamp === light ? lamp : "off"]}
          />
        ))}
      </Svg>
    </View>
  );
}

export function LightTag({ line }: { line: HarvestLine }): ReactNode {
  const words = useHarvestWords();
  const { tone, icon } = LIGHT_LOOKS[line.light];
  return <StatusTag tone={tone} icon={icon} text={words.free(line)} />;
}

/** The light of one class, with its count and how far that can be trusted. */
export function LightCard({
  lights,
  game,
  children,
}: {
  lights: Lights;
  game: GameClass;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const words = useHarvestWords();
  if (!lights.data) {
    return lights.error ? (
      <Note tone="warning" text={t("harvest.light.unknown")} />
    ) : (
      <Note text={t("harvest.light.loading")} />
    );
  }
  const line = lineFor(lights.data, game);
  return (
    <Card fill={LIGHT_LOOKS[line.light].fill} aria-live="polite">
      <Row gap="lg">
        <TrafficLight light={line.light} height={80} />
        <Column gap="xs" grow>
          <AppText variant="label">{t(`harvest.light.states.${line.light}`)}</AppText>
          <AppText variant="heading">{`${words.count(line)}, ${words.free(line)}`}</AppText>
          <AppText variant="small">{lights.provenance}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
