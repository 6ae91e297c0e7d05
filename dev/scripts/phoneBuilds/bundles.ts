import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './runExpo';

const MAX_BYTECODE_BYTES = 7_000_000;

const platformFilesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(['ios', 'android']), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  platform: string;
  isBytecode: boolean;
  sizeBytes: number;
  assetSizeBytes: number;
  /** Relative to the project, with a leading slash. */
  sourcePaths: string[];
}

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

export async function exportBundles(outputDirectory: string, isBytecode: boolean): Promise<Bundle[]> {
  const options = [
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(isBytecode ? [] : ['--no-bytecode']),
  ];
  await runExpo(['expo', 'export', '--platform', 'ios', '--platform', 'android', ...options]);

  const readJson = async (name: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(outputDirectory, name), 'utf8'));
  const getSize = async (name: string): Promise<number> =>
    (await stat(path.join(outputDirectory, name))).size;

  const { fileMetadata } = metadataSchema.parse(await readJson('metadata.json'));
  return Promise.all(
    Object.entries(fileMetadata).map(async ([platform, { bundle, assets }]) => {
      const assetSizes = await Promise.all(assets.map((asset) => getSize(asset.path)));
      return {
        platform,
        isBytecode,
        sizeBytes: await getSize(bundle),
        assetSizeBytes: assetSizes.reduce((total, size) => total + size, 0),
        sourcePaths: sourceMapSchema.parse(await readJson(`${bundle}.map`)).sources,
      };
    }),
  );
}

export function findBundleProblems({ platform, isBytecode, sizeBytes, sourcePaths }: Bundle): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => /^\/(dev|e2e)\//.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains development code: ${sourcePath}.`);
  if (!sourcePaths.includes('/src/App.tsx')) {
    problems.push(`The ${platform} source map does not list /src/App.tsx, so its paths cannot be checked.`);
  }
  if (isBytecode && sizeBytes > MAX_BYTECODE_BYTES) {
    const limit = formatMegabytes(MAX_BYTECODE_BYTES);
    problems.push(`The ${platform} bundle is ${formatMegabytes(sizeBytes)}; the limit is ${limit}.`);
  }
  return problems;
}
