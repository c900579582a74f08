const { expo } = require('../app.json');

const { name, slug, scheme, version, platforms, userInterfaceStyle } = expo;

// Icons, permissions and plugins configure native builds, which use the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/images/icon.png') },
};
