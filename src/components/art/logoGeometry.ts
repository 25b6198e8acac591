/** A wrench centered on the origin, 40 units long. */
export const WRENCH_PATH =
  "M2-2.8Q4.4-2.8 5.4-4.5A8 8 0 0 1 18.8-4.2Q19.3-3 18-3H13l-2 3 2 3h5q1.3 0 .8 1.2A8 8 0 0 1 5.4 4.5Q4.4 2.8 2 2.8H-9Q-10.5 2.8-11.4 3.75A5.2 5.2 0 1 1-11.4-3.75Q-10.5-2.8-9-2.8Z" +
  "M-15-2.2a2.2 2.2 0 0 0 0 4.4 2.2 2.2 0 0 0 0-4.4Z";

const PICKET_PATH =
  "v-13q0-1 .7-1.8l3.4-3.8q.9-.9 1.8 0l3.4 3.8q.7 .8 .7 1.8v13q0 1-1 1h-8q-1 0-1-1Z";

/** The logo mark, a wrench passing over a fence. The wordmark and the app icons both draw it. */
export const LOGO = {
  size: 64,
  cornerRadius: 16,
  picketsPath: [14, 27, 40].map((x) => `M${x} 52${PICKET_PATH}`).join(""),
  railPath: "M12 43h40a2 2 0 0 1 0 4H12a2 2 0 0 1 0-4Z",
  wrenchTransform: "translate(32 21.5) rotate(-14)",
};
