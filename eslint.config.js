import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const WORKSPACES = ['rules', 'server', 'app', 'dev', 'test', 'bench'];

/** Keeps a workspace from importing any other than those named, by package name or by path. */
function boundary(workspace, allowed) {
    const barred = WORKSPACES.filter((other) => other !== workspace && !allowed.includes(other));
    const message = `${workspace}/ may import ${allowed.join(', ') || 'nothing of ours'}.`;
    return {
        files: [`${workspace}/**/*.js`],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: `^@tallybay/(${barred.join('|')})(/|$)`, message }] },
            ],
            'import/no-restricted-paths': [
                'error',
                { basePath: import.meta.dirname, zones: [{ target: workspace, from: barred, message }] },
            ],
        },
    };
}

const REACT_CODE = ['app/**/*.js', 'dev/preview/**/*.js', 'test/app/**/*.js'];

export default [
    { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/', 'app/android/', 'app/ios/'] },
    js.configs.recommended,
    {
        plugins: { import: importPlugin },
        languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'prefer-const': 'error',
            curly: ['error', 'multi-line'],
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'import/named': 'error',
            'import/no-duplicates': 'error',
            'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
        },
    },
    {
        files: ['*.js', '{server,dev,test,bench}/**/*.js', 'app/app.config.js', 'app/plugins/**/*.js'],
        languageOptions: { globals: globals.nodeBuiltin },
    },
    { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
    {
        files: REACT_CODE,
        plugins: { react, 'react-hooks': reactHooks },
        languageOptions: {
            parserOptions: { ecmaFeatures: { jsx: true } },
            globals: { process: 'readonly', require: 'readonly', requestAnimationFrame: 'readonly' },
        },
        settings: { react: { version: 'detect' } },
        rules: {
            ...react.configs.flat.recommended.rules,
            ...react.configs.flat['jsx-runtime'].rules,
            'react/prop-types': 'off',
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
        },
    },
    {
        files: ['app/**/*.js'],
        rules: {
            'no-console': 'error',
            'no-restricted-syntax': [
                'error',
                {
                    selector: "BinaryExpression[right.value='web'], Property[key.name='web']",
                    message: 'The app is the same everywhere; dev/ hands it stand-ins.',
                },
            ],
        },
    },
    {
        files: ['dev/preview/**/*.js', 'test/browser/**/*.js', 'bench/**/*.js'],
        languageOptions: { globals: globals.browser },
    },
    { files: ['test/app/**/*.js'], languageOptions: { globals: globals.jest } },
    boundary('rules', []),
    boundary('server', ['rules']),
    boundary('app', ['rules']),
    boundary('dev', ['rules', 'server', 'app']),
];
