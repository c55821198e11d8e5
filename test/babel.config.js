// Lazy imports keep a test file from loading the screens and readers that it never uses.
module.exports = {
  extends: '../babel.config.js',
  overrides: [
    {
      include: '../src',
      exclude: /\.test\.tsx$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
