module.exports = {
  presets: ['babel-preset-expo'],
  // Metro loads the screens that are fetched when needed. Jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
