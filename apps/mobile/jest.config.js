const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const ESM_ONLY = 'dinero\\.js|uniwind|culori|uqr'

module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/../../test/app/setup.js'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          // Metro resolves `import()` itself, and Jest can't.
          plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
    ),
  })),
  testTimeout: 60_000,
}
