import type { Course } from "@waidkreis/contracts/rules/harvest-course";
import { zoned } from "@waidkreis/contracts/rules/time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Line, Polyline, Text, type StrokeProps } from "react-native-svg";
import { TYPE } from "../../../constants/theme";
import { useColors } from "../../../hooks/common/use-colors";
import { useFormat } from "../../../hooks/common/use-format";
import { useNow } from "../../../hooks/common/use-now";
import { useCurrentSeason } from "../../../hooks/harvest/use-current-season";
import { AppText } from "../../common/app-text";
import { Column, Row } from "../../common/layout";

const HEIGHT = 200;
const MARGIN = { left: 36, right: 4, top: 10, bottom: 24 };
const GRID = [0, 1, 2, 3, 4];

/** The smallest round distance between grid lines that leaves room for that many heads. */
function gridStep(heads: number): number {
  const least = Math.max(heads, 4) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(least / magnitude) * magnitude;
}

export function CourseChart({ season, course }: { season: string; course: Course }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const current = useCurrentSeason();
  const thisMonth = zoned(useNow(), format.timeZone).getMonth() + 1;
  const { months, target } = course;
  const monthsBegun = season === current ? months.indexOf(thisMonth) + 1 : season < current ? months.length : 0;

  const curves: { name: string; heads: number[]; look: StrokeProps }[] = [
    {
      name: t("harvest.seasonNamed", { season }),
      heads: [0, ...course.thisSeason.slice(0, monthsBegun)],
      look: { stroke: colors.primary, strokeWidth: 3.5 },
    },
    {
      name: t("harvest.course.lastSeason"),
      heads: [0, ...course.lastSeason],
      look: { stroke: colors.outline, strokeWidth: 2, strokeDasharray: "2 4" },
    },
  ];
  if (target !== null) {
    const look = { stroke: colors.danger, strokeWidth: 2, strokeDasharray: "9 5" };
    curves.push({ name: t("harvest.targets.column"), heads: Array(months.length + 1).fill(target), look });
  }

  const step = gridStep(Math.max(...curves.flatMap(({ heads }) => heads)));
  const x = (month: number): number => MARGIN.left + ((width - MARGIN.left - MARGIN.right) * month) / months.length;
  const y = (heads: number): number =>
    HEIGHT - MARGIN.bottom - ((HEIGHT - MARGIN.top - MARGIN.bottom) * heads) / (4 * step);
  const lettering = { fill: colors.muted, fontFamily: TYPE.tiny.fontFamily, fontSize: TYPE.tiny.fontSize };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("harvest.course.title")}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {GRID.map((line) => (
            <G key={line}>
              <Line x1={x(0)} x2={x(months.length)} y1={y(line * step)} y2={y(line * step)} stroke={colors.hairline} />
              <Text {...lettering} x={MARGIN.left - 6} y={y(line * step) + 4} textAnchor="end">
                {String(line * step)}
              </Text>
            </G>
          ))}
          {months.map((month, index) => (
            <Text key={month} {...lettering} x={x(index + 0.5)} y={HEIGHT - 6} textAnchor="middle">
              {format.dayAs(Date.UTC(2000, month - 1, 15), { month: "long" }).charAt(0)}
            </Text>
          ))}
          {[...curves].reverse().map(({ name, heads, look }) => (
            <Polyline
              key={name}
              {...look}
              fill="none"
              strokeLinejoin="round"
              points={heads.map((sum, month) => `${x(month)},${y(sum)}`).join(" ")}
            />
          ))}
        </Svg>
      </View>
      <Column gap="xs">
        {curves.map(({ name, heads, look }) => (
          <Row key={name}>
            <Svg width={24} height={6}>
              <Line {...look} x1={0} x2={24} y1={3} y2={3} />
            </Svg>
            <AppText grow>{name}</AppText>
            <AppText variant="strong">{heads.at(-1)}</AppText>
          </Row>
        ))}
        <AppText variant="small">
          {t(target === null ? "harvest.course.allShots" : "harvest.course.plannedShots")}
        </AppText>
      </Column>
    </>
  );
}
