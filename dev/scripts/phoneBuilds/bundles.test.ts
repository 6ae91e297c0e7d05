import { findBundleProblems } from './bundles';

const BUNDLE = { platform: 'ios', isBytecode: true, sizeBytes: 7_000_000, sourcePaths: ['/src/App.tsx'] };

it('accepts a bundle at the size limit', () => {
  expect(findBundleProblems(BUNDLE)).toEqual([]);
});

it('reports a bundle over the size limit', () => {
  expect(findBundleProblems({ ...BUNDLE, sizeBytes: 7_100_000 })).toEqual([
    'The ios bundle is 7.10 MB; the limit is 7.00 MB.',
  ]);
});

it("reports a module from the project's dev directory", () => {
  const sourcePaths = ['/src/App.tsx', '/dev/samples/devices.ts', '/node_modules/library/dev/index.js'];

  expect(findBundleProblems({ ...BUNDLE, sourcePaths })).toEqual([
    'The ios bundle contains development code: /dev/samples/devices.ts.',
  ]);
});

it('reports a source map whose paths have another format', () => {
  expect(findBundleProblems({ ...BUNDLE, sourcePaths: ['/home/project/src/App.tsx'] })).toEqual([
    expect.stringContaining('cannot be checked'),
  ]);
});
