const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@rn-primitives',
  'lucide-react-native',
  'nativewind',
  '@?firebase',
  'd3-',
  'internmap',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|functions/lib)/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
};

module.exports = {
  projects: [{ ...shared, displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] }],
};
