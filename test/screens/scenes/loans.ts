export const LOAN_SCENES = {
  incoming: { route: "Requests", link: "/requests", expected: "Running late" },
  outgoing: {
    route: "Requests",
    link: "/requests",
    steps: ["Outgoing"],
    expected: "Waiting for pickup",
  },
  requestForm: { route: "RequestForm", link: "tool", steps: ["Request"], expected: "Send request" },
  borrowAgain: {
    route: "RequestForm",
    link: "returnedLoan",
    steps: ["Borrow again"],
    expected: "Send request",
  },
  requested: { route: "RequestDetail", link: "requestedLoan", expected: "Back on time" },
  declineDialog: {
    route: "RequestDetail",
    link: "requestedLoan",
    steps: ["Decline"],
    expected: "Decline this request?",
  },
  approved: { route: "RequestDetail", link: "approvedLoan", expected: "Another time" },
  meetingSheet: {
    route: "RequestDetail",
    link: "approvedLoan",
    steps: ["Another time"],
    expected: "Choose a time",
  },
  unconfirmed: { route: "RequestDetail", link: "unconfirmedLoan", expected: "Confirm pickup" },
  cancelDialog: {
    route: "RequestDetail",
    link: "unconfirmedLoan",
    steps: ["Cancel request"],
    expected: "The tool did not change hands",
  },
  active: { route: "RequestDetail", link: "activeLoan", expected: "Record return" },
  extensionSheet: {
    route: "RequestDetail",
    link: "activeLoan",
    steps: ["Ask for more time"],
    expected: "Choose a return day",
  },
  overdue: { route: "RequestDetail", link: "overdueLoan", expected: "Overdue" },
  unresolvedDialog: {
    route: "RequestDetail",
    link: "overdueLoan",
    steps: ["End as unresolved"],
    expected: "End the loan",
  },
  returned: { route: "RequestDetail", link: "returnedLoan", expected: "Borrow again" },
  handoff: {
    route: "Handoff",
    link: "approvedLoan",
    steps: ["Record pickup"],
    expected: "Take photo",
  },
  objection: {
    route: "Handoff",
    link: "unconfirmedLoan",
    steps: ["Problem"],
    expected: "Add your side to the record",
  },
  rate: { route: "Rate", link: "returnedLoan", steps: ["Rate", "4 stars"], expected: "Very good" },
};

/** These change server data, so no other group may share their viewer. */
export const HANDOFF_SCENES = {
  declined: { route: "RequestDetail", link: "declinedLoan", expected: "Ask again" },
  bookedDates: {
    route: "RequestForm",
    link: "declinedLoan",
    steps: ["Ask again"],
    expected: "Not available for these dates",
  },
  unresolved: { route: "RequestDetail", link: "unresolvedLoan", expected: "Unresolved" },
  extensionRequest: { route: "RequestDetail", link: "extendedLoan", expected: "Approve" },
  replacedPhotos: {
    route: "RequestDetail",
    link: "unconfirmedLoan",
    expected: "Earlier pickup photo 1",
  },
  complete: {
    route: "RequestDetail",
    link: "unconfirmedLoan",
    steps: ["Confirm pickup"],
    expected: "Pickup complete",
  },
  returnPhotos: {
    route: "Handoff",
    link: "unconfirmedLoan",
    steps: ["Record return", { button: "Take photo", picture: "drill" }],
    expected: "Photo 1",
  },
};
