export const DISCOVERY_SCENES = {
  home: { route: "Home", link: "/", expected: "Pressure Washer" },
  map: { route: "Home", link: "/", steps: ["Map"], expected: "Recenter map" },
  mapPreview: {
    route: "Home",
    link: "/",
    steps: ["Map", "Floor Jack, 4 km"],
    expected: "Close preview",
  },
  distanceSheet: { route: "Home", link: "/", steps: ["Within 5 km"], expected: "Measure from" },
  quickActions: {
    route: "Home",
    link: "/",
    steps: ["Quick actions"],
    expected: "One photo is all it takes",
  },
  search: { route: "Search", link: "/search", expected: "Common tools" },
  searchResults: {
    route: "Search",
    link: "/search",
    steps: [["Search tools", "saw"]],
    expected: "Hand Saw",
  },
  zipFilter: {
    route: "Search",
    link: "/search",
    steps: ["Filter by zip code"],
    expected: "Zip code",
  },
};

export const TOOL_SCENES = {
  toolDetail: { route: "ToolDetail", link: "tool", expected: "View your loan" },
  availability: {
    route: "ToolDetail",
    link: "tool",
    steps: ["Next month", "Previous month"],
    expected: "Crossed-out days are taken.",
  },
  ownToolDetail: { route: "ToolDetail", link: "ownTool", expected: "Edit tool" },
  photoViewer: {
    route: "ToolDetail",
    link: "tool",
    steps: ["View photo 1 full screen"],
    expected: "Close",
  },
  garage: { route: "Garage", link: "/garage", expected: "Cordless Drill" },
  neighbors: { route: "Garage", link: "/garage", steps: ["Neighbors"], expected: "Ben Castillo" },
  saved: { route: "Garage", link: "/garage", steps: ["Saved"], expected: "10 in Miter Saw" },
  deleteDialog: {
    route: "Garage",
    link: "/garage",
    steps: ["Delete: Hedge Trimmer"],
    expected: "Delete Hedge Trimmer?",
  },
  blockDates: {
    route: "BlockDates",
    link: "ownTool",
    steps: ["Block dates"],
    expected: "Blocked by you",
  },
  addTool: { route: "ToolEditor", link: "/add-tool", expected: "Take photo" },
  addToolErrors: {
    route: "ToolEditor",
    link: "/add-tool",
    steps: ["Save"],
    expected: "Check the marked fields.",
  },
  editTool: { route: "ToolEditor", link: "ownTool", steps: ["Edit tool"], expected: "Reorder" },
  movePin: {
    route: "ToolEditor",
    link: "ownTool",
    steps: ["Edit tool", "Move pin"],
    expected: "Move pin north",
  },
  reorderSheet: {
    route: "ToolEditor",
    link: "ownTool",
    steps: ["Edit tool", "Reorder"],
    expected: "Reorder photos",
  },
  discardDialog: {
    route: "ToolEditor",
    link: "ownTool",
    steps: ["Edit tool", "Worn", "Back"],
    expected: "Discard your changes?",
    exitSteps: ["Discard"],
  },
  nameSuggestions: {
    route: "ToolEditor",
    link: "/add-tool",
    steps: [["Name", "Hedge"]],
    expected: "Hedge Trimmer",
  },
  draft: { route: "ToolEditor", link: "/add-tool", expected: "We kept your draft" },
  discardDraftDialog: {
    route: "ToolEditor",
    link: "/add-tool",
    steps: ["Discard draft"],
    expected: "Discard this draft?",
    exitSteps: ["Discard"],
  },
  photoAdded: {
    route: "ToolEditor",
    link: "/add-tool",
    steps: [{ button: "Choose photos", picture: "drill" }],
    expected: "Cover",
  },
};

/** Lists a tool, so it must be the last scene of its viewer, who starts with none. */
export const FIRST_TOOL_SCENE = {
  route: "Garage",
  link: "/add-tool",
  steps: [{ button: "Choose photos", picture: "drill" }, ["Name", "Cordless Drill"], "Save"],
  expected: "Borrowing unlocked",
  isBrowserOnly: true,
};
