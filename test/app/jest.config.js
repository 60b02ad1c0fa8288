import path from 'node:path';

// Packages published as ES modules or with Flow types, which Jest can run only through Babel.
const NEED_BABEL = ['@?react-native', '@?expo', '@react-navigation', 'standard-navigation', '@noble'];

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(import.meta.dirname, '..'),
    roots: ['<rootDir>/app'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join('|')})`],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
        ],
    },
});

export default { projects: ['android', 'ios'].map(project), testTimeout: 240_000, maxWorkers: 2 };
