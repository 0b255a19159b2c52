export default {
  name: 'Tillthen',
  slug: 'tillthen',
  scheme: 'tillthen',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
};
