const baseConfig = require('../tailwind.config');

module.exports = {
  ...baseConfig,
  content: [...baseConfig.content, `${__dirname}/{panel,services}/*.tsx`, `${__dirname}/*.tsx`],
};
