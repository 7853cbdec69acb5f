import { findForbiddenSources } from './forbiddenSources';

it.each([
  'dev/fakes/fakeBilling.ts',
  'test/recordBuilders.ts',
  'src/store/photoFiles.test.ts',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-native-web/dist/index.js',
])('reports %s', (path) => {
  expect(findForbiddenSources([`/project/${path}`], '/project')).toEqual([path]);
});

it('accepts source and libraries in a project that is itself under a dev directory', () => {
  const sources = ['index.js', 'src/app/App.tsx', 'node_modules/library/dev/log.js'].map(
    (path) => `/dev/project/${path}`,
  );

  expect(findForbiddenSources(['__prelude__', ...sources], '/dev/project')).toEqual([]);
});
