import path from 'node:path';

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(import.meta.dirname, '..'),
    roots: ['<rootDir>/app'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
        ],
    },
});

export default { projects: ['android', 'ios'].map(project), testTimeout: 60_000 };
