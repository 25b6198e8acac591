export const LOADING_SCENES = {
  home: { route: "Home", link: "/", steps: ["Other"], expected: "Loading" },
  garage: { route: "Garage", link: "/garage", expected: "Loading" },
  requests: { route: "Requests", link: "/requests", expected: "Loading" },
  loan: { route: "RequestDetail", link: "/loans/uncached", expected: "Loading" },
  neighborProfile: { route: "Member", link: "neighbor", expected: "Loading" },
  notifications: { route: "Notifications", link: "/notifications", expected: "Loading" },
};

export const FAILURE_SCENES = {
  home: { route: "Home", link: "/", steps: ["Garden"], expected: "That didn't load" },
  search: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", "saw"]],
    expected: "That didn't load",
  },
};

export const OFFLINE_SCENES = {
  home: { route: "Home", link: "/", expected: "Offline · showing what's saved on this phone" },
  search: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", "saw"]],
    expected: "Hand Saw",
  },
  uncached: { route: "Member", link: "neighbor", expected: "You're offline" },
  chat: {
    route: "Chat",
    link: "chat",
    steps: [["Message", "On my way!"], "Send"],
    expected: "waiting for connection",
  },
  confirmation: {
    route: "RequestDetail",
    link: "unconfirmedLoan",
    steps: ["Confirm pickup"],
    expected: "waiting for connection",
  },
  outbox: {
    route: "Outbox",
    link: "/",
    steps: ["Offline · 2 items to send"],
    expected: "Unsent items",
  },
  signOutDialog: {
    route: "Settings",
    link: "/settings",
    steps: ["Sign out"],
    expected: "Sign out anyway",
  },
};
