import { DELETED_SCENES, EMPTY_SCENES, SUSPENDED_SCENES, VISITOR_SCENES } from "./entry";
import { HANDOFF_SCENES, LOAN_SCENES } from "./loans";
import { LONGEST_SCENES } from "./longest";
import { NEIGHBOR_SCENES, SETTINGS_SCENES } from "./members";
import { FAILURE_SCENES, LOADING_SCENES, OFFLINE_SCENES } from "./network";
import { DISCOVERY_SCENES, FIRST_TOOL_SCENE, TOOL_SCENES } from "./tools";

export interface Scene {
  /** The navigator's name for the screen that the scene ends on, if it is in the navigator. */
  route?: string;
  /** Prepares the browser page before the link is followed. Only for groups with a `network`. */
  arrange?: (page) => Promise<unknown>;
  /** A path that starts with a slash, or a key of the viewer's `links`. */
  link: string;
  /**
   * A string presses the element with that label or text. A pair types into the labelled field.
   * An object presses `button`, and answers the photo picker with the sample picture `picture`.
   */
  steps?: (string | [label: string, text: string] | { button: string; picture: string })[];
  /** A label or text that is on screen once the scene is complete. */
  expected: string;
  /** What to press before the app accepts another link. */
  exitSteps?: string[];
  /** Set when the scene saves an uploaded photo, since Jest stubs uploads. */
  isBrowserOnly?: boolean;
}

export interface SceneGroup {
  name: string;
  /** Selects the member and their data: see `arrangeViewerData`. */
  viewer: string;
  /** How the connection behaves once Home has loaded. */
  network?: "stalled" | "failing" | "offline";
  /** By name. They run in order on one device, so a scene sees the drafts of those before it. */
  scenes: Record<string, Scene>;
}

export const SCENE_GROUPS: SceneGroup[] = [
  { name: "sign-in", viewer: "visitor", scenes: VISITOR_SCENES },
  { name: "suspended", viewer: "suspended", scenes: SUSPENDED_SCENES },
  { name: "deleted", viewer: "deleted", scenes: DELETED_SCENES },
  {
    name: "empty",
    viewer: "newcomer",
    scenes: { ...EMPTY_SCENES, firstToolListed: FIRST_TOOL_SCENE },
  },
  { name: "tool", viewer: "everyday", scenes: { ...DISCOVERY_SCENES, ...TOOL_SCENES } },
  { name: "loan", viewer: "everyday", scenes: LOAN_SCENES },
  { name: "handoff", viewer: "handoff", scenes: HANDOFF_SCENES },
  { name: "member", viewer: "everyday", scenes: { ...NEIGHBOR_SCENES, ...SETTINGS_SCENES } },
  { name: "longest-text", viewer: "longest", scenes: LONGEST_SCENES },
  { name: "loading", viewer: "everyday", network: "stalled", scenes: LOADING_SCENES },
  { name: "error", viewer: "everyday", network: "failing", scenes: FAILURE_SCENES },
  { name: "offline", viewer: "everyday", network: "offline", scenes: OFFLINE_SCENES },
];

export function getScenePath({ link }: Scene, links: Record<string, string>) {
  return link.startsWith("/") ? link : links[link];
}
