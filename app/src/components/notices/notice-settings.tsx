import type { ReactNode } from "react";

export function NoticeSettings(): ReactNode {
  return null;
}
