import type { Language } from "@waidkreis/contracts/schemas/common";
import { deviceLanguage, i18n } from "../i18n";
import { store } from "./store";
import { storedAtom } from "./stored-atom";

export type ColorSchemeSetting = "system" | "light" | "dark";

export const themeChoiceAtom = storedAtom<ColorSchemeSetting>("theme", "system");
export const languageAtom = storedAtom<Language>("language", deviceLanguage);

store.sub(languageAtom, () => void i18n.changeLanguage(store.get(languageAtom)));
