import appLinks from "@waidkreis/contracts/app-links.json" with { type: "json" };
import type { ExpoConfig } from "expo/config";

const PUBLIC_URL = process.env.PUBLIC_URL;
const APP_ID = process.env.APP_ID || appLinks.defaultAppId;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

const asset = (name: string): string => `../app/src/assets/${name}`;
const linkHost = PUBLIC_URL?.startsWith("https:") ? new URL(PUBLIC_URL).hostname : undefined;

const PERMISSION_TEXTS = {
  de: {
    NSCameraUsageDescription: "Waidkreis nutzt die Kamera, wenn du ein Foto oder Video für einen Eintrag aufnimmst.",
    NSMicrophoneUsageDescription: "Waidkreis nimmt den Ton auf, wenn du ein Video drehst.",
    NSPhotoLibraryUsageDescription: "Waidkreis greift auf die Fotos und Videos zu, die du für einen Eintrag auswählst.",
    NSLocationWhenInUseUsageDescription:
      "Waidkreis zeigt deinen Standort auf der Revierkarte und trägt ihn auf Wunsch in Meldungen ein.",
    NSCalendarsUsageDescription: "Waidkreis trägt Termine deiner Gruppe in deinen Kalender ein, wenn du es möchtest.",
  },
  en: {
    NSCameraUsageDescription: "Waidkreis uses the camera when you take a photo or video for an entry.",
    NSMicrophoneUsageDescription: "Waidkreis records sound when you film a video.",
    NSPhotoLibraryUsageDescription: "Waidkreis reads the photos and videos that you pick for an entry.",
    NSLocationWhenInUseUsageDescription:
      "Waidkreis shows your position on the territory map and adds it to reports if you wish.",
    NSCalendarsUsageDescription: "Waidkreis adds your group's events to your calendar when you ask it to.",
  },
};

const config: ExpoConfig = {
  name: "Waidkreis",
  slug: "waidkreis",
  scheme: "waidkreis",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  icon: asset("icon.png"),
  locales: { de: { ios: PERMISSION_TEXTS.de }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: { ...PERMISSION_TEXTS.de, CFBundleDevelopmentRegion: "de", CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: appLinks.paths.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
          },
        ]
      : [],
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      "READ_CALENDAR",
      "WRITE_CALENDAR",
      "SYSTEM_ALERT_WINDOW",
      "DOWNLOAD_WITHOUT_NOTIFICATION",
      "RECORD_AUDIO",
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: asset("adaptive-icon.png"), backgroundColor: "#1F4D36" },
  },
  web: { output: "single", favicon: asset("favicon.png"), lang: "de" },
  plugins: [
    [
      "expo-splash-screen",
      { image: asset("splash.png"), imageWidth: 160, backgroundColor: "#EDF1EB", dark: { backgroundColor: "#0E0E0E" } },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    [
      "expo-location",
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ["expo-notifications", { icon: asset("notification-icon.png"), color: "#1F4D36" }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-calendar", { remindersPermission: false, writeOnlyAccess: true, writeOnlyCalendarPermission: false }],
    "expo-image-picker",
    "expo-background-task",
    "expo-localization",
    "@config-plugins/react-native-pdf",
  ],
  extra: {
    serverUrl: PUBLIC_URL && new URL(PUBLIC_URL).origin,
    hasGoogleMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};

export default config;
