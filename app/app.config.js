export default {
  name: 'Beongae',
  slug: 'beongae',
  scheme: 'beongae',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
};
