import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const projectFor = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.jsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    transformIgnorePatterns: [
      // The preset's list of packages to compile, plus those published only as ES modules.
      preset.transformIgnorePatterns[0].replace('(?!(', '(?!(supercluster|kdbush|es-hangul|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

export default { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
