const { dirname, join } = require('node:path');

// Workers inherit the zone. Journeys also run with DEVICE_ZONE set to others.
process.env.TZ = process.env.DEVICE_ZONE ?? 'America/Sao_Paulo';

const ALSO_COMPILED = '@shopify/flash-list|markdown-it';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/device.ts'],
  transformIgnorePatterns:
    require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ALSO_COMPILED}|`)
    ),
  moduleNameMapper: {
    '^@(app|assets|components|localization|styles)/(.*)$': '<rootDir>/$1/$2',
    // Their Node builds, which reach the real server on loopback.
    '^axios$': require.resolve('axios'),
    '^ws$': join(dirname(require.resolve('ws/package.json')), 'index.js'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 180_000,
};
