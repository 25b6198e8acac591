// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { z } from "zod";

import { version } from "./package.json";
import { THEME_COLORS } from "./src/constants/theme";
import { parseVariables, publicVariablesSchema } from "./src/lib/settings";

const APP_ID = "com.overfence.app";
const IMAGE_DIRECTORY = "./src/assets/images";

const buildVariablesSchema = publicVariablesSchema.extend({
  GOOGLE_MAPS_ANDROID_API_KEY: z.string().trim().min(1),
  GOOGLE_MAPS_IOS_API_KEY: z.string().trim().min(1),
  GOOGLE_SERVICES_JSON: z.string().trim().min(1),
  EAS_PROJECT_ID: z.string().optional(),
});

/** The fields that need no settings and no native build. */
export const baseConfig = {
  name: "Overfence",
  slug: "overfence",
  scheme: "overfence",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
} satisfies ExpoConfig;

const staticPlugins: NonNullable<ExpoConfig["plugins"]> = [
  [
    "expo-splash-screen",
    {
      image: `${IMAGE_DIRECTORY}/splash-icon.png`,
      imageWidth: 160,
      backgroundColor: THEME_COLORS.light.background,
      dark: { backgroundColor: THEME_COLORS.dark.background },
    },
  ],
  [
    "expo-image-picker",
    {
      cameraPermission:
        "Overfence uses the camera to photograph your tools and their condition at pickup and return.",
      photosPermission: "Overfence uses the photos you choose to show neighbors your tools.",
      microphonePermission: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Overfence uses your location to show the tools nearest you and to place your pin.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // expo-location links CoreMotion, so the App Store rejects a build without this text.
      motionUsagePermission: "Overfence never reads your motion or fitness activity.",
    },
  ],
  [
    "expo-notifications",
    {
      icon: `${IMAGE_DIRECTORY}/notification-icon.png`,
      color: THEME_COLORS.light["primary-strong"],
      defaultChannel: "default",
    },
  ],
];

export default function createConfig(): ExpoConfig {
  const variables = parseVariables(buildVariablesSchema, process.env);
  const mapsApiKeys = {
    androidGoogleMapsApiKey: variables.GOOGLE_MAPS_ANDROID_API_KEY,
    iosGoogleMapsApiKey: variables.GOOGLE_MAPS_IOS_API_KEY,
  };
  return {
    ...baseConfig,
    platforms: ["android", "ios"],
    icon: `${IMAGE_DIRECTORY}/icon.png`,
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      googleServicesFile: variables.GOOGLE_SERVICES_JSON,
      // A backup would copy the sign-in and the outbox to another device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
        monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
        backgroundColor: THEME_COLORS.light.primary,
      },
      // Expo's template and modules declare these for features that the app does not use.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [...staticPlugins, ["react-native-maps", mapsApiKeys]],
    extra: { eas: { projectId: variables.EAS_PROJECT_ID } },
  };
}
