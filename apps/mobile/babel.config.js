module.exports = {
  presets: ['babel-preset-expo'],
  // The router imports these two as a whole, which in a browser would run every one of their modules at launch.
  overrides: [
    {
      test: (file) => /react-native-(web.dist|screens.lib.module).index\.js$/.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
  // jest cannot run `import()` itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
