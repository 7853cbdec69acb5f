import { readdirSync } from 'node:fs';

const FEATURES_DIRECTORY = new URL('../../src/features', import.meta.url);
const featureNames = readdirSync(FEATURES_DIRECTORY);

const PHONE_ONLY_LIBRARIES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-documents/*',
  'react-native-config',
  'react-native-image-picker',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
];

function forbidDirectories(directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join('|')})/`,
    message: 'Imports point one way: app -> features -> shared -> store -> storage, services -> domain.',
  };
}

const developmentCode = { regex: '^(\\.\\./)+(dev|test)/', message: 'src/ must not import dev/ or test/.' };
const dateFnsIndex = {
  regex: '^date-fns$',
  message: 'Import date-fns/<function>: Metro does not tree-shake.',
};
const phoneOnlyCode = {
  group: [...PHONE_ONLY_LIBRARIES, '**/native/*'],
  message: 'Only src/services/native and index.js may import phone-only code.',
};
const uiLibraries = {
  group: ['react', 'react-native', 'react-native-*', 'i18next', 'zustand'],
  message: 'src/domain is pure: no React, state or I/O.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`src/${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentCode, dateFnsIndex, ...patterns] }] },
  };
}

function restrictFeatureImports(featureName) {
  const otherFeatures = {
    regex: `^(\\.\\./)+(features/)?(${featureNames.filter((name) => name !== featureName).join('|')})/`,
    message: 'A feature reaches another only through navigation. Move common code to shared/ or domain/.',
  };
  const patterns = [phoneOnlyCode, forbidDirectories(['app', 'storage']), otherFeatures];
  return restrictImports(`features/${featureName}`, patterns);
}

const ABOVE_SERVICES = ['app', 'features', 'shared', 'store'];

export const layerConfigs = [
  restrictImports('app', [phoneOnlyCode]),
  ...featureNames.map(restrictFeatureImports),
  restrictImports('shared', [phoneOnlyCode, forbidDirectories(['app', 'features', 'storage'])]),
  restrictImports('store', [phoneOnlyCode, forbidDirectories(['app', 'features', 'shared'])]),
  restrictImports('storage', [phoneOnlyCode, forbidDirectories(ABOVE_SERVICES)]),
  restrictImports('services', [phoneOnlyCode, forbidDirectories([...ABOVE_SERVICES, 'storage'])]),
  restrictImports('services/native', [forbidDirectories([...ABOVE_SERVICES, 'storage'])]),
  restrictImports('domain', [
    phoneOnlyCode,
    uiLibraries,
    forbidDirectories([...ABOVE_SERVICES, 'storage', 'services', 'i18n']),
  ]),
];
