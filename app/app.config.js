export default {
  name: 'Beongae',
  slug: 'beongae',
  scheme: 'beongae',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  extra: { apiUrl: process.env.API_URL, demoPort: process.env.DEMO_PORT ?? '3000' },
};
