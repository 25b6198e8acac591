const Sequencer = require("@jest/test-sequencer").default;
const { partition } = require("es-toolkit");

/** Starts the longest files first. Jest knows their durations only from an earlier run. */
module.exports = class ScreensFirstSequencer extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => path.endsWith("screens.test.tsx")).flat();
  }
};
