import { injectRenderError, restartWithoutCache, restartWithRejectedItems } from "../browserFaults";

export const LOADING_SCENES = {
  home: { route: "Home", link: "/", steps: ["Other"], expected: "Loading" },
  garage: { route: "Garage", link: "/garage", expected: "Loading" },
  requests: { route: "Requests", link: "/requests", expected: "Loading" },
  loan: { route: "RequestDetail", link: "/loans/uncached", expected: "Loading" },
  neighborProfile: { route: "Member", link: "neighbor", expected: "Loading" },
  notifications: { route: "Notifications", link: "/notifications", expected: "Loading" },
  startup: { arrange: restartWithoutCache, link: "/", expected: "Loading" },
};

export const FAILURE_SCENES = {
  home: { route: "Home", link: "/", steps: ["Garden"], expected: "That didn't load" },
  search: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", "saw"]],
    expected: "That didn't load",
  },
  recovery: { arrange: injectRenderError, link: "/search", expected: "Something broke" },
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
  deletePhotosDialog: {
    route: "Outbox",
    link: "activeLoan",
    steps: [
      "Record return",
      { button: "Take photo", picture: "drill" },
      "Confirm return",
      "Offline · 3 items to send",
      "Don't send",
    ],
    expected: "Delete these photos?",
    exitSteps: ["Delete photos"],
  },
  rejectedItems: {
    route: "Outbox",
    arrange: restartWithRejectedItems,
    link: "/",
    steps: ["2 items couldn't be sent"],
    expected: "Not sent",
    exitSteps: ["Discard"],
  },
  emptyOutbox: {
    route: "Outbox",
    link: "/",
    steps: ["1 item couldn't be sent", "Discard"],
    expected: "Nothing left to send",
  },
  unsentRequest: {
    route: "Requests",
    link: "returnedLoan",
    steps: ["Borrow again", "Send request"],
    expected: "Request for Carpet Cleaner",
  },
  startup: { arrange: restartWithoutCache, link: "/", expected: "You're offline" },
};
