import type { ReactNode } from "react";

export function NoticeLayer(): ReactNode {
  return null;
}
