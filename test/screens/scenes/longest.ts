import { LIMITS } from "@domain/limits";

import {
  createUnbrokenText,
  LONG_NAME,
  LONG_TOOL_NAME,
  UNBROKEN_NAME,
  UNBROKEN_TOOL_NAME,
} from "../data/longTexts";

export const LONGEST_SCENES = {
  home: { route: "Home", link: "/", expected: LONG_TOOL_NAME },
  searchResults: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", "woodworking"]],
    expected: LONG_TOOL_NAME,
  },
  noMatches: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", createUnbrokenText(LIMITS.searchTextMaxLength, "X")]],
    expected: "Send a Neighbor SOS",
  },
  toolDetail: { route: "ToolDetail", link: "tool", expected: "Comes with" },
  requestForm: { route: "RequestForm", link: "tool", steps: ["Request"], expected: "Send request" },
  report: { route: "Report", link: "tool", steps: ["Report this tool"], expected: "Send report" },
  garage: { route: "Garage", link: "/garage", expected: UNBROKEN_TOOL_NAME },
  neighbors: { route: "Garage", link: "/garage", steps: ["Neighbors"], expected: UNBROKEN_NAME },
  deleteDialog: { route: "Garage", link: "/garage", steps: ["Delete"], expected: "Cancel" },
  editTool: { route: "ToolEditor", link: "/garage", steps: ["Edit"], expected: "Reorder" },
  incoming: { route: "Requests", link: "/requests", expected: UNBROKEN_TOOL_NAME },
  requested: { route: "RequestDetail", link: "requestedLoan", expected: "Borrowed" },
  disputed: { route: "RequestDetail", link: "disputedLoan", expected: "All done" },
  messages: { route: "Messages", link: "/messages", expected: UNBROKEN_NAME },
  chat: {
    route: "Chat",
    link: "chat",
    expected: `${UNBROKEN_NAME}: ${createUnbrokenText(LIMITS.messageMaxLength)}`,
  },
  notifications: { route: "Notifications", link: "/notifications", expected: "Mark all read" },
  ownSos: { route: "Sos", link: "/sos", expected: "Close SOS" },
  closeSosDialog: { route: "Sos", link: "/sos", steps: ["Close SOS"], expected: "Close your SOS?" },
  receivedSos: { route: "Sos", link: "sos", expected: "Offer help" },
  invite: { route: "Invite", link: "/invite-neighbors", expected: "Share invite" },
  neighborProfile: { route: "Member", link: "neighbor", expected: LONG_TOOL_NAME },
  settings: { route: "Settings", link: "/settings", expected: LONG_NAME },
  blockedMembers: {
    route: "BlockedMembers",
    link: "/settings",
    steps: ["Blocked members"],
    expected: "Unblock",
  },
  unblockDialog: {
    route: "BlockedMembers",
    link: "/settings",
    steps: ["Blocked members", "Unblock"],
    expected: "Cancel",
  },
};
