const { name, slug, version, scheme } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['web', 'android', 'ios'],
  web: { output: 'single', favicon: require.resolve('../assets/images/favicon.png') },
  plugins: [['expo-router', { sitemap: false }]],
};
