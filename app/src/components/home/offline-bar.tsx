import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { onlineAtom } from "../../atoms/connection-atoms";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useOldestShown } from "../../hooks/data/use-oldest-shown";
import { useHasFailedRefresh } from "../../hooks/home/use-has-failed-refresh";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { Row } from "../common/layout";

export function OfflineBar(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAtomValue(onlineAtom);
  const hasFailedRefresh = useHasFailedRefresh();
  if (isOnline && !hasFailedRefresh) return null;
  return <DataAgeBar reason={t(isOnline ? "common.serverProblem" : "common.offline")} />;
}

function DataAgeBar({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const oldest = useOldestShown();
  useNow();
  return (
    <Row role="status" justify="center" style={{ backgroundColor: colors.sand, padding: SPACE.xs }}>
      <Icon name="cloud-off-outline" color="quiet" size={18} />
      <AppText variant="smallStrong" color="quiet">
        {dotted(reason, oldest !== undefined && t("common.asOf", { ago: format.ago(oldest) }))}
      </AppText>
    </Row>
  );
}
