import type { FastifyHelmetOptions } from "@fastify/helmet";
import type { Settings } from "../settings";

/** Nothing that the API serves may run as a page, or stay in a cache unless its route says so. */
export const API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

const SELF = "'self'";
const NONE = "'none'";

/** The session lies in localStorage, so no script but our own may run. Google's hosts are let in only if a key is set. */
export function pageHeaders({ PUBLIC_URL, GOOGLE_MAPS_WEB_KEY }: Settings): FastifyHelmetOptions {
  const forMaps = (...sources: string[]): string[] => (GOOGLE_MAPS_WEB_KEY ? sources : []);
  const google = forMaps("https://*.googleapis.com", "https://*.gstatic.com", "https://*.google.com");
  return {
    strictTransportSecurity: PUBLIC_URL.startsWith("https:") && { includeSubDomains: false },
    // Google restricts a browser key by the page's origin.
    referrerPolicy: { policy: "strict-origin" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
        manifestSrc: [SELF],
        scriptSrc: [SELF, ...forMaps("https://maps.googleapis.com", "https://maps.gstatic.com")],
        workerSrc: [SELF, ...forMaps("blob:")],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'", ...forMaps("https://fonts.googleapis.com")],
        fontSrc: [SELF, "data:", ...forMaps("https://fonts.gstatic.com")],
        imgSrc: [SELF, "blob:", "data:", ...google],
        mediaSrc: [SELF, "blob:"],
        connectSrc: [SELF, "blob:", "data:", ...google],
      },
    },
  };
}
