import type { Route } from "@waidkreis/contracts/routes/route";
import { shareServed } from "./share-file";

export function shareArchive(route: Route, fileName: string): Promise<void> {
  return shareServed(route, {}, fileName);
}
