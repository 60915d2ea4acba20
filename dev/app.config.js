const { expo: phoneConfig } = require('../app.json');

module.exports = {
  name: phoneConfig.name,
  slug: `${phoneConfig.slug}-dev`,
  version: phoneConfig.version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
