import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import type { Context } from "../../core/context";
import { ping } from "../../infrastructure/database";
import { readLegalText } from "../../infrastructure/legal-texts";
import type { Router } from "../router";

export function operationController({ handle }: Router, context: Context): void {
  handle(operationRoutes.health, () => ping(context.db));
  handle(operationRoutes.alive, () => undefined);
  handle(operationRoutes.config, () => {
    const { GOOGLE_MAPS_WEB_KEY: key, GOOGLE_MAPS_MAP_ID: mapId } = context.settings;
    return { googleMaps: key ? { key, mapId } : null };
  });
  handle(operationRoutes.legal, ({ params, query }) =>
    readLegalText(context.settings.LEGAL_DIR, params.page, query.language),
  );
}
