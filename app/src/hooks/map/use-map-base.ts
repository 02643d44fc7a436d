import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import Constants from "expo-constants";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { confirm } from "../../atoms/feedback-atoms";
import { googleConsentAtom, mapBaseAtom, type MapBase } from "../../atoms/map-atoms";
import type { GoogleAccess } from "../../utils/map/scene";
import { useRead } from "../data/use-read";

export interface MapBaseChoice {
  /** Whether the operator has set a key. Without one, Android's map would crash. */
  googleOffered: boolean;
  access: GoogleAccess | null | undefined;
  consent: boolean | null;
  setConsent(agreed: boolean): void;
  /** Never one of Google's without the user's consent. */
  base: MapBase;
  choose(base: MapBase): Promise<void>;
}

export function useMapBase(): MapBaseChoice {
  const { t } = useTranslation();
  const [consent, storeConsent] = useAtom(googleConsentAtom);
  const [chosen, setChosen] = useAtom(mapBaseAtom);
  const access = useRead(operationRoutes.config, undefined, { enabled: Platform.OS === "web" }).data?.googleMaps;
  const googleOffered = Boolean(access ?? Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]);

  return {
    googleOffered,
    access,
    consent,
    base: googleOffered && consent ? chosen : "sketch",
    setConsent(agreed) {
      storeConsent(agreed);
      if (agreed && chosen === "sketch") setChosen("standard");
    },
    async choose(base) {
      if (base !== "sketch" && !consent) {
        const question = {
          title: t("map.google.title"),
          message: t("map.google.text"),
          confirmLabel: t("map.google.agree"),
        };
        if (!(await confirm(question))) return;
        storeConsent(true);
      }
      setChosen(base);
    },
  };
}
