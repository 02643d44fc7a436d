import type { Language } from "@waidkreis/contracts/schemas/common";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { de } from "./locales/de";
import { en } from "./locales/en";

export const deviceLanguage: Language = getLocales()[0]?.languageCode === "en" ? "en" : "de";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: "de",
  resources: { de: { translation: de }, en: { translation: en } },
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
