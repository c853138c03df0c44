module.exports = {
  presets: ['babel-preset-expo'],
  // jest cannot run `import()` itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
