import type { Advert } from "@waidkreis/contracts/schemas/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Column, Row } from "../common/layout";
import { LinkedText } from "../common/linked-text";
import { StatusTag } from "../common/status";

interface Props {
  advert: Pick<Advert, "title" | "body" | "advertiserName" | "imageKey"> & { distanceKm?: number };
  /** An icon button at the end of the top row. */
  action?: ReactNode;
  children?: ReactNode;
}

/** An advert as members see it. The portal's preview and the admin's review show this same card. */
export function AdvertCard({ advert, action, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body, advertiserName, distanceKm } = advert;
  const distance = distanceKm !== undefined && `${format.number(Math.max(distanceKm, 1), 0)}\u00a0km`;
  return (
    <Card gap="none" padding="none">
      <Row style={styles.part}>
        <StatusTag icon="storefront-outline" text={t("adverts.advert")} />
        <AppText variant="small" grow>
          {dotted(advertiserName, distance)}
        </AppText>
        {action}
      </Row>
      <Column gap="sm" style={styles.part}>
        <AppText variant="heading">{title}</AppText>
        {body ? <LinkedText text={body} /> : null}
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ part: { padding: SPACE.md } });
