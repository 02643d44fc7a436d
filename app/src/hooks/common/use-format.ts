import { use } from "react";
import { useTranslation } from "react-i18next";
import { createFormat, type Format } from "../../utils/format";
import { UserContext } from "../session/use-user";

// Shared by all components, because making a date format is slow.
const formats = new Map<string, Format>();

export function useFormat(): Format {
  const { i18n } = useTranslation();
  const timeZone = use(UserContext)?.group?.timeZone ?? "Europe/Berlin";
  const key = `${i18n.language} ${timeZone}`;
  const format = formats.get(key) ?? createFormat(i18n.language, timeZone, i18n.getFixedT(i18n.language));
  formats.set(key, format);
  return format;
}
