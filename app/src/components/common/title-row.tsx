import type { ReactNode } from "react";
import { TARGET } from "../../constants/theme";
import { AppText } from "./app-text";
import { Row } from "./layout";

/** Opens the content of a tab's first screen, whose header shows the group instead of a title. */
export function TitleRow({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row wrap justify="space-between" style={{ minHeight: TARGET }}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}
