import { findDevelopmentSources } from '../../scripts/developmentSources';

test('finds absolute and relative paths in the development directories', () => {
  const sources = ['/app/dev/samples.ts', 'test/fakes/fakeDatabase.ts'];
  expect(findDevelopmentSources(sources, '/app')).toEqual(sources);
});

test('ignores similarly named directories elsewhere', () => {
  const sources = [
    '/dev/app/src/App.tsx',
    '/dev/app/device.ts',
    '/dev/app/node_modules/a/dev/b.js',
  ];
  expect(findDevelopmentSources(sources, '/dev/app')).toEqual([]);
});
