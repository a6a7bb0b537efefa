module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest can't execute `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
