import type { Config } from "tailwindcss";

import rootConfig from "../tailwind.config";

// NativeWind's Tailwind process reads the config in its working directory, which is dev/.
export default {
  ...rootConfig,
  // With "media", NativeWind throws when the dev server injects the styles. No class uses `dark:`.
  darkMode: "class",
  content: ["../src/**/*.{ts,tsx}", "./*.tsx"],
} satisfies Config;
