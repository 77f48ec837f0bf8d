const path = require('node:path');

const { require: requireTypeScript } = require('tsx/cjs/api');

const { createAppConfig } = requireTypeScript(path.join(__dirname, '../app.config.ts'), __filename);

module.exports = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  experiments: {},
};
