/** Valid production settings that reach no service. */
export const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "placeholder-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "placeholder-project",
  EXPO_PUBLIC_FIREBASE_APP_ID: "placeholder-app-id",
  EXPO_PUBLIC_FUNCTIONS_URL: "https://functions.placeholder.invalid",
  EXPO_PUBLIC_INSTALL_URL: "https://placeholder.invalid/install",
  EXPO_PUBLIC_SUPPORT_EMAIL: "support@placeholder.invalid",
  GOOGLE_MAPS_ANDROID_API_KEY: "placeholder-android-maps-key",
  GOOGLE_MAPS_IOS_API_KEY: "placeholder-ios-maps-key",
  GOOGLE_SERVICES_JSON: "./scripts/native/placeholderGoogleServices.json",
};
