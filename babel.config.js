module.exports = function createBabelConfig(api) {
  // NativeWind's JSX transform conflicts with jest.mock hoisting, and no test reads a class name.
  if (api.env('test')) return { presets: ['babel-preset-expo'] };
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  };
};
