import * as z from "zod";

export const legalPage = z.enum(["imprint", "privacy", "terms"]);
export const legalText = z.object({ blocks: z.array(z.object({ heading: z.boolean(), text: z.string() })) });
export const webConfig = z.object({ googleMaps: z.object({ key: z.string(), mapId: z.string() }).nullable() });

export type LegalPage = z.infer<typeof legalPage>;
export type LegalText = z.infer<typeof legalText>;
