// The rules that `npm run build` applies to each exported bundle.
import { findBundleViolations } from '../../dev/build/bundleRules.js';

const VALID_BUNDLE = {
  byteCount: 4_999_999,
  sourcePaths: ['/index.js', '/core/errors.js', '/node_modules/library/dev/index.js'],
  assetPaths: ['/project/assets/mark.png', '/project/node_modules/icons/Ionicons.ttf'],
};

test('accepts a bundle of shipped code and Ionicons', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test.each(['/dev/site/users.js', '/test/fakes/memoryStore.js', '/examples/server.js'])(
  'rejects a bundle that contains %s',
  (source) => {
    const bundle = { ...VALID_BUNDLE, sourcePaths: ['/index.js', source] };
    expect(findBundleViolations(bundle)).toEqual([`contains the development file ${source}`]);
  },
);

test('rejects a bundle of 5 MB', () => {
  const bundle = { ...VALID_BUNDLE, byteCount: 5_000_000 };
  expect(findBundleViolations(bundle)).toEqual([expect.stringContaining('has 5000000 bytes')]);
});

test('rejects another icon font', () => {
  const bundle = { ...VALID_BUNDLE, assetPaths: ['/project/node_modules/icons/FontAwesome.ttf'] };
  expect(findBundleViolations(bundle)).toEqual(['ships the font FontAwesome.ttf']);
});

test('rejects a source map whose paths do not start at the project root', () => {
  const bundle = { ...VALID_BUNDLE, sourcePaths: ['/project/index.js', '/project/dev/index.js'] };
  expect(findBundleViolations(bundle)).toEqual([
    expect.stringContaining('does not list /index.js'),
  ]);
});
