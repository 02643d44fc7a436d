import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import type { AdvertReview } from "@waidkreis/contracts/schemas/adverts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { sendOrQueue } from "../../hooks/data/write";
import { useQueued } from "../../hooks/outbox/use-queued";
import { periodOf } from "../../utils/advert-wording";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Row } from "../common/layout";
import { StatusTag } from "../common/status";
import { OutboxStatus } from "../outbox/outbox-status";
import { AdvertCard } from "./advert-card";

export function AdvertReviewCard({ advert }: { advert: AdvertReview }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: advertId, title, revision, approved } = advert;
  const unsent = useQueued(advertRoutes.review).find(
    ({ input, refusal }) => input.params.advertId === advertId && !refusal,
  );

  function decide(verdict: boolean): Promise<unknown> {
    return sendOrQueue(
      advertRoutes.review,
      { params: { advertId }, body: { approved: verdict, revision } },
      { label: title, success: t(verdict ? "adverts.review.approvedDone" : "adverts.review.rejectedDone") },
    );
  }

  return (
    <AdvertCard advert={advert}>
      <Row wrap justify="space-between">
        <AppText variant="small">{periodOf(advert, format)}</AppText>
        {approved === true && <StatusTag tone="good" text={t("adverts.status.approved")} />}
        {approved === false && <StatusTag tone="danger" text={t("adverts.status.rejected")} />}
      </Row>
      {unsent ? (
        <OutboxStatus item={unsent} />
      ) : (
        <Row wrap>
          {approved !== false && (
            <Button
              grow
              look={approved ? "danger" : "quiet"}
              label={t("adverts.review.reject")}
              onPress={() => decide(false)}
            />
          )}
          {!approved && (
            <Button
              grow
              look="secondary"
              icon="check"
              label={t("adverts.review.approve")}
              onPress={() => decide(true)}
            />
          )}
        </Row>
      )}
    </AdvertCard>
  );
}
