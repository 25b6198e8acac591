import { randomUUID } from "node:crypto";

const PROFILE_STEPS = [
  ["Name", "Theo Brandt"],
  ["Home address", "12 Alder St, Portland, OR 97202"],
  "Continue",
];

export const VISITOR_SCENES = {
  welcome: { route: "Welcome", link: "/", expected: "Borrow, don't buy" },
  signIn: {
    route: "SignIn",
    link: "/",
    steps: ["Sign in"],
    expected: "Welcome back",
    exitSteps: ["Back"],
  },
  signUp: {
    route: "SignUp",
    link: "/",
    steps: ["Skip"],
    expected: "Hello, neighbor",
    exitSteps: ["Back"],
  },
  signUpErrors: {
    route: "SignUp",
    link: "/",
    steps: ["Skip", "Continue"],
    expected: "Enter your name.",
    exitSteps: ["Back"],
  },
  signUpDiscardDialog: {
    route: "SignUp",
    link: "/",
    steps: ["Skip", ["Name", "Theo"], "Back"],
    expected: "Discard your changes?",
    exitSteps: ["Discard"],
  },
  signUpAccount: {
    route: "SignUp",
    link: "/",
    steps: ["Skip", ...PROFILE_STEPS],
    expected: "Pin my home",
    exitSteps: ["Change address", "Back", "Discard"],
  },
  signUpPin: {
    route: "SignUp",
    link: "/",
    steps: ["Skip", ...PROFILE_STEPS, "Pin my home"],
    expected: "Move pin north",
    exitSteps: ["Change address", "Back", "Discard"],
  },
  resetPassword: {
    route: "ResetPassword",
    link: "/",
    steps: ["Sign in", "Forgot password?"],
    expected: "Send code",
    exitSteps: ["Back", "Back"],
  },
  newPassword: {
    route: "NewPassword",
    link: "/",
    steps: [
      "Sign in",
      "Forgot password?",
      ["Email", `${randomUUID().slice(0, 8)}@example.com`],
      "Send code",
    ],
    expected: "Check your email",
  },
};

export const SUSPENDED_SCENES = {
  inactive: { route: "Inactive", link: "/", expected: "Your account is suspended" },
};

export const DELETED_SCENES = {
  inactive: { route: "Inactive", link: "/", expected: "This account was deleted" },
};

export const EMPTY_SCENES = {
  home: { route: "Home", link: "/", expected: "No tools nearby yet" },
  search: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", "theodolite"]],
    expected: "Send a Neighbor SOS",
  },
  garage: { route: "Garage", link: "/garage", expected: "Your garage is empty" },
  neighbors: {
    route: "Garage",
    link: "/garage",
    steps: ["Neighbors"],
    expected: "No neighbors yet",
  },
  saved: { route: "Garage", link: "/garage", steps: ["Saved"], expected: "No saved tools yet" },
  incoming: { route: "Requests", link: "/requests", expected: "No requests yet" },
  outgoing: {
    route: "Requests",
    link: "/requests",
    steps: ["Outgoing"],
    expected: "Nothing borrowed yet",
  },
  profile: { route: "Profile", link: "/profile", expected: "No tools listed right now." },
  messages: { route: "Messages", link: "/messages", expected: "No messages yet" },
  notifications: {
    route: "Notifications",
    link: "/notifications",
    expected: "You're all caught up",
  },
  nearbySos: { route: "Sos", link: "/sos", steps: ["Help others"], expected: "All quiet nearby" },
  ownSos: {
    route: "Sos",
    link: "/sos",
    steps: [["What do you need?", "Jumper cables"], "Send SOS"],
    expected: "No neighbors in range yet",
  },
  closedSos: {
    route: "Sos",
    link: "/sos",
    steps: ["Close SOS", "Close it", "Your recent SOS", "Jumper cables"],
    expected: "No neighbors in range yet",
  },
  blockedMembers: {
    route: "BlockedMembers",
    link: "/settings",
    steps: ["Blocked members"],
    expected: "You haven't blocked anyone",
  },
  missingTool: {
    route: "ToolDetail",
    link: "/tools/missing",
    expected: "This tool isn't available",
  },
  missingLoan: {
    route: "RequestDetail",
    link: "/loans/missing",
    expected: "We couldn't find that request",
  },
  missingMember: {
    route: "Member",
    link: "/members/missing",
    expected: "This profile isn't available",
  },
  missingChat: {
    route: "Chat",
    link: "/chat/threads/missing",
    expected: "This chat isn't available",
  },
  missingSos: { route: "Sos", link: "/sos/missing", expected: "This SOS isn't available" },
};
