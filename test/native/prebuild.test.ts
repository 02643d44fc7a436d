import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";

// In a copy, because prebuild writes into the project.
const root = fileURLToPath(new URL("../..", import.meta.url));
const copy = await mkdtemp(join(tmpdir(), "waidkreis-prebuild-"));
afterAll(() => rm(copy, { recursive: true }));
for (const part of ["package.json", "app.config.ts", "src/assets"])
  await cp(join(root, "app", part), join(copy, "app", part), { recursive: true });
await symlink(join(root, "node_modules"), join(copy, "node_modules"));

const expo = join(root, "node_modules/expo");
await promisify(execFile)(
  process.execPath,
  [join(expo, "bin/cli"), "prebuild", "--no-install", "--template", join(expo, "template.tgz")],
  {
    cwd: join(copy, "app"),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      PUBLIC_URL: "https://jagd.test",
      APP_ID: "de.hegering.app",
      GOOGLE_MAPS_ANDROID_KEY: "android-key",
      GOOGLE_MAPS_IOS_KEY: "ios-key",
    },
  },
);

const read = (path) => readFile(join(copy, "app", path), "utf8");
const manifest = await read("android/app/src/main/AndroidManifest.xml");
const plist = await read("ios/Waidkreis/Info.plist");
const usageKeys = (text) => text.match(/NS\w+UsageDescription/g).sort();

test("both projects carry the operator's identifier and map keys", async () => {
  expect(await read("android/app/build.gradle")).toContain("applicationId 'de.hegering.app'");
  expect(await read("ios/Waidkreis.xcodeproj/project.pbxproj")).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?de\.hegering\.app/,
  );
  expect(manifest).toContain('android:value="android-key"');
  expect(plist).toContain("<string>ios-key</string>");
});

test("both open the server's links and the app's own scheme", async () => {
  expect(manifest).toMatch(/autoVerify="true"[^]*android:host="jagd.test" android:pathPrefix="\/sign-in"/);
  expect(manifest).toContain('android:scheme="waidkreis"');
  expect(await read("ios/Waidkreis/Waidkreis.entitlements")).toContain("applinks:jagd.test");
  expect(plist).toContain("<string>waidkreis</string>");
});

test("Android asks only for what the app uses", () => {
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g),
  ].map(([, name]) => name);
  // Up to Android 12 the picker and the camera need the storage permissions.
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS asks only for what the app uses, and says why in German and English", async () => {
  const used = ["Calendars", "Camera", "LocationWhenInUse", "Microphone", "PhotoLibrary"].map(
    (name) => `NS${name}UsageDescription`,
  );
  expect(usageKeys(plist)).toEqual(used);
  expect(plist).not.toContain("Allow $(PRODUCT_NAME)");
  for (const [language, word] of [
    ["de", "Kamera"],
    ["en", "camera"],
  ]) {
    const texts = await read(`ios/Waidkreis/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(usageKeys(texts)).toEqual(used);
    expect(texts).toContain(word);
  }
});
