import type { AdvertReview } from "@waidkreis/contracts/schemas/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, TARGET } from "../../constants/theme";
import { useDesk } from "../../hooks/common/use-desk";
import { useFormat } from "../../hooks/common/use-format";
import type { Attachment } from "../../services/attachment";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Column, Row } from "../common/layout";
import { LinkedText } from "../common/linked-text";
import { StatusTag } from "../common/status";
import { Picture } from "../media/picture";

interface Props {
  advert: Pick<AdvertReview, "title" | "body" | "advertiserName"> & Partial<AdvertReview>;
  /** The form's picture, which may not be uploaded yet. */
  picture?: Attachment;
  /** An icon button at the end of the top row. */
  action?: ReactNode;
  children?: ReactNode;
}

/** An advert as members see it. The portal's preview and the admin's review show this same card. */
export function AdvertCard({ advert, picture, action, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useDesk();
  const { title, body, advertiserName, distanceKm } = advert;
  const shown = picture ?? advert.imageKey;
  const distance = distanceKm !== undefined && `${format.number(Math.max(distanceKm, 1), 0)}\u00a0km`;
  return (
    <Card gap="none" padding="none">
      <Row style={styles.sender}>
        <Row>
          <StatusTag icon="storefront-outline" text={t("adverts.advert")} />
        </Row>
        <AppText variant="small" grow style={styles.advertiserName}>
          {dotted(advertiserName, distance)}
        </AppText>
        {action}
      </Row>
      <View style={isWide && styles.horizontal}>
        {shown ? <Picture of={shown} style={[styles.picture, isWide && styles.pictureBeside]} /> : null}
        <Column gap="sm" grow={isWide} style={styles.content}>
          <AppText variant="heading">{title}</AppText>
          {body ? <LinkedText text={body} /> : null}
          {children}
        </Column>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sender: { minHeight: TARGET, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  advertiserName: { paddingVertical: SPACE.sm },
  picture: { aspectRatio: 16 / 9, marginBottom: SPACE.md },
  pictureBeside: { width: "40%", marginLeft: SPACE.md, borderRadius: RADIUS },
  horizontal: { flexDirection: "row", alignItems: "flex-start" },
  content: { padding: SPACE.md, paddingTop: 0 },
});
