import type { ToolCategory } from "@domain/tools/tool";

/** Outlines in a 24 × 24 view box. Draw them with a round stroke and no fill. */
export const CATEGORY_ICON_PATHS: Record<ToolCategory, string> = {
  power:
    "M5 4h9q1 0 1 1v5q0 1-1 1H5q-2.5 0-2.5-2.5v-2Q2.5 4 5 4Z M15 5.7h2.5l1 1v1.6l-1 1H15 M18.5 7.5h4 M5.5 7.5h3 M6.5 11l-1.3 6 M11 11l-1.3 6 M10.5 13.5h1q1.5 0 1.5-2.5 M4.5 17h7q1.5 0 1.5 1.5v1q0 1-1 1H4.5q-1 0-1-1V18q0-1 1-1Z",
  hand: "M9 4.5q4.5-3 8 .8l2 2v1.7l1 1h1l1 1-3.5 3.5-1-1v-1l-1-1H15l-3-3q.8-2.8-3-4Z M12.3 8.8l-9.2 8.6a2 2 0 0 0 3 3l8.6-9.2",
  garden:
    "M12 21V11 M12 11c0-5 3-7.5 8.5-7.5 0 5-3 7.5-8.5 7.5Z M12 15C6.5 15 3.5 12.5 3.5 7.5 9 7.5 12 10 12 15Z M6.5 21h11",
  ladder: "M8.5 2.5 5.5 21.5 M15.5 2.5l3 19 M8 6h8 M7.4 10h9.2 M6.8 14h10.4 M6.1 18h11.8",
  cleaning:
    "M8 2.5h7.5V6H6V4.5q0-2 2-2Z M8 6v3h3.5V6 M13.5 6q0 2 1.5 3 M8 9c0 2-3 3-3 6v4.5q0 2 2 2h6q2 0 2-2V15c0-3-3.5-4-3.5-6 M5 16h10 M18.5 3l2-1 M18.5 6l2 1 M19.5 4.5h2",
  automotive:
    "M4.5 10.5l1.7-4.2Q6.7 5 8 5h8q1.3 0 1.8 1.3l1.7 4.2 M5 10.5h14q2.5 0 2.5 2.5v4h-19v-4q0-2.5 2.5-2.5Z M4 17v2.5h3V17 M17 17v2.5h3V17 M5.8 13.7h1.7 M16.5 13.7h1.7",
  other:
    "M4.5 8h15q2 0 2 2v8q0 2-2 2h-15q-2 0-2-2v-8q0-2 2-2Z M8.5 8V6q0-1.5 1.5-1.5h4q1.5 0 1.5 1.5v2 M2.5 13h19 M8 11.5V15 M16 11.5V15",
};
