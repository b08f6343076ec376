const path = require('node:path');

/**
 * React Compiler makes a component's bytecode half as large again. It therefore compiles the design
 * system and the areas that re-render most: long lists, countdowns and live orders.
 */
const MEMOIZED_AREAS = ['shared', 'catalog', 'home', 'pay', 'staff'];
const MEMOIZED_DIRECTORIES = ['components', 'hooks', 'screens'].flatMap((layer) =>
  MEMOIZED_AREAS.map((area) => path.join(__dirname, layer, area)),
);

module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Expo's `experiments.reactCompiler` would override `experimentalImportSupport: false`.
    plugins: [['babel-plugin-react-compiler', { sources: MEMOIZED_DIRECTORIES }]],
  };
};
