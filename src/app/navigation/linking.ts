import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import { APP_SCHEME, LINK_PATTERNS } from "@domain/common/links";

import type { RootRoutes } from "./stack";

/** Link parameters become document ids, so a link may hold only id characters and slashes. */
const VALID_PATH = /^[\w/-]*$/;

export const linking = {
  prefixes: [createURL("/"), `${APP_SCHEME}://`],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", Garage: "garage", Requests: "requests", Profile: "profile" } },
      ToolDetail: LINK_PATTERNS.tool,
      RequestDetail: LINK_PATTERNS.loan,
      Member: LINK_PATTERNS.member,
      Chat: LINK_PATTERNS.chat,
      Sos: `${LINK_PATTERNS.sos}?`,
      SignUp: `${LINK_PATTERNS.invite}?`,
      SignIn: "sign-in",
      Search: "search",
      ToolEditor: "add-tool",
      Messages: "messages",
      Notifications: "notifications",
      Invite: "invite-neighbors",
      Settings: "settings",
    },
  },
  getStateFromPath(url, options) {
    const [path = ""] = url.split(/[?#]/);
    return VALID_PATH.test(path) ? getStateFromPath(path, options) : undefined;
  },
} satisfies LinkingOptions<RootRoutes>;
