import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import type { AndroidManifest, InfoPlist } from "expo/config-plugins";

import { PLACEHOLDER_SETTINGS } from "./placeholderSettings";
import { ROOT_DIRECTORY, runExpo } from "./runExpo";

const EXPECTED_APP_ID = "com.overfence.app";
const EXPECTED_SCHEME = "overfence";
const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
/** The app's own manifest. Gradle adds CAMERA, POST_NOTIFICATIONS and others from the modules'. */
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "INTERNET",
  "VIBRATE",
  // expo-image-picker needs it to open the camera on Android 9 and older.
  "WRITE_EXTERNAL_STORAGE",
];

interface NativeConfigs {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

function checkIosConfig({ infoPlist, entitlements }: NativeConfigs["ios"]): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) assert.match(infoPlist[key] as string, /^Overfence [^$]+\.$/);

  const schemes = infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes?.includes(EXPECTED_SCHEME), `Info.plist lacks the scheme ${EXPECTED_SCHEME}.`);
  assert.ok(entitlements["aps-environment"], "The push entitlement is missing.");
  assert.equal(infoPlist.GMSApiKey, PLACEHOLDER_SETTINGS.GOOGLE_MAPS_IOS_API_KEY);
}

function checkAndroidManifest({ manifest }: AndroidManifest): void {
  const permissions = manifest["uses-permission"]
    ?.filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const application = manifest.application?.[0];
  const schemes = application?.activity
    ?.flatMap((activity) => activity["intent-filter"] ?? [])
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $["android:scheme"]);
  assert.ok(
    schemes?.includes(EXPECTED_SCHEME),
    `The manifest lacks the scheme ${EXPECTED_SCHEME}.`,
  );

  const mapsKey = application?.["meta-data"]?.find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  );
  assert.equal(mapsKey?.$["android:value"], PLACEHOLDER_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY);
}

/** Checks the native configuration that the config plugins produce. */
export function checkConfig(): void {
  const json = runExpo("config", "--type", "introspect", "--json");
  const config = JSON.parse(json) as ExpoConfig;
  assert.equal(config.ios?.bundleIdentifier, EXPECTED_APP_ID);
  assert.equal(config.android?.package, EXPECTED_APP_ID);
  for (const imagePath of json.match(/\.\/src\/[^"]+\.png/g) ?? []) {
    assert.ok(existsSync(path.join(ROOT_DIRECTORY, imagePath)), `${imagePath} does not exist.`);
  }

  const { android, ios } = config._internal?.modResults as NativeConfigs;
  checkIosConfig(ios);
  checkAndroidManifest(android.manifest);
}
