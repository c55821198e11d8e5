const DefaultSequencer = require('@jest/test-sequencer').default;

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * Starts one file of each platform, then the Node tests. With an empty cache, every worker would
 * otherwise compile React Native at the same time.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const listTests = (name) => sortedTests.filter((test) => getProjectName(test) === name);
    const firstPlatformTests = ['ios', 'android'].flatMap((name) => listTests(name).slice(0, 1));
    return [...new Set([...firstPlatformTests, ...listTests('node'), ...sortedTests])];
  }
};
