import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { baseConfig } from "../app.config";

export default {
  ...baseConfig,
  platforms: ["android", "ios", "web"],
  web: { favicon: "../src/assets/images/favicon.png" },
} satisfies ExpoConfig;
