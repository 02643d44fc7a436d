import type { de } from "../i18n/locales/de";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}
