export const NEIGHBOR_SCENES = {
  messages: { route: "Messages", link: "/messages", expected: "Ben Castillo" },
  chat: { route: "Chat", link: "chat", expected: "Perfect. Is 9 too early?" },
  emptyChat: { route: "Chat", link: "emptyChat", expected: "Say hello" },
  notifications: { route: "Notifications", link: "/notifications", expected: "Mark all read" },
  sosForm: { route: "Sos", link: "/sos", expected: "Send SOS" },
  nearbySos: {
    route: "Sos",
    link: "/sos",
    steps: ["Help others"],
    expected: "A sump pump, tonight",
  },
  receivedSos: { route: "Sos", link: "sos", expected: "Offer help" },
  invite: { route: "Invite", link: "/invite-neighbors", expected: "Share invite" },
  neighborProfile: { route: "Member", link: "neighbor", expected: "See all tools" },
  neighborTools: {
    route: "MemberTools",
    link: "neighbor",
    steps: ["See all tools"],
    expected: "Floor Jack",
  },
  neighborMenu: { route: "Member", link: "neighbor", steps: ["More options"], expected: "Block" },
  blockDialog: {
    route: "Member",
    link: "neighbor",
    steps: ["More options", "Block"],
    expected: "Block Walt Lindqvist?",
  },
  report: {
    route: "Report",
    link: "neighbor",
    steps: ["More options", "Report"],
    expected: "Send report",
  },
  reportResult: {
    route: "Report",
    link: "neighbor",
    steps: [
      "More options",
      "Report",
      "Something else",
      ["Details", "A test report."],
      "Send report",
    ],
    expected: "Block this member",
  },
};

export const SETTINGS_SCENES = {
  profile: { route: "Profile", link: "/profile", expected: "Cordless Drill" },
  reviews: {
    route: "MemberReviews",
    link: "/profile",
    steps: ["See all reviews"],
    expected: "Both batteries were charged.",
  },
  settings: { route: "Settings", link: "/settings", expected: "Your profile" },
  editName: { route: "EditName", link: "/settings", steps: ["Name"], expected: "Your name" },
  editHome: {
    route: "EditHome",
    link: "/settings",
    steps: ["Home address and pin"],
    expected: "Move pin north",
  },
  signOutDialog: {
    route: "Settings",
    link: "/settings",
    steps: ["Sign out"],
    expected: "Sign out?",
  },
  deleteAccount: {
    route: "DeleteAccount",
    link: "/settings",
    steps: ["Delete account"],
    expected: "This is permanent",
  },
  terms: { route: "Terms", link: "/settings", steps: ["Terms of Use"], expected: "In short" },
  privacy: { route: "Privacy", link: "/settings", steps: ["Privacy Policy"], expected: "In short" },
};
