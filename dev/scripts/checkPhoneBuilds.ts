// Checks the release bundles and native projects for iOS and Android. Needs neither SDK.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { exportBundles, findBundleProblems, formatMegabytes } from './phoneBuilds/bundles';
import { generateNativeProjects } from './phoneBuilds/nativeProjects';
import { findAndroidProblems, findIosProblems } from './phoneBuilds/nativeRules';
import { PROJECT_DIRECTORY } from './stack/environment';

// Expo exports only to a directory inside the project.
const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data', 'phone-bundles');

async function checkBundles(): Promise<string[]> {
  const { values } = parseArgs({ options: { 'no-bytecode': { type: 'boolean' } } });
  // The Hermes compiler has no Linux build for Arm.
  const isLinuxOnArm = process.platform === 'linux' && process.arch.startsWith('arm');
  const isBytecode = !values['no-bytecode'] && !isLinuxOnArm;

  await mkdir(EXPORT_DIRECTORY, { recursive: true });
  const bundles = await exportBundles(EXPORT_DIRECTORY, isBytecode);
  for (const { platform, sizeBytes, assetSizeBytes } of bundles) {
    const format = isBytecode ? 'Hermes bytecode' : 'JavaScript (the bytecode limit is not checked)';
    console.log(
      `${platform}: ${formatMegabytes(sizeBytes)} of ${format}, ${formatMegabytes(assetSizeBytes)} of assets`,
    );
  }
  return bundles.flatMap(findBundleProblems);
}

async function checkNativeProjects(): Promise<string[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tagdrop-prebuild-'));
  try {
    const projects = await generateNativeProjects(directory);
    console.log(`prebuild: read both projects and ${projects.libraryManifests.length} library manifests`);
    return [...findAndroidProblems(projects), ...findIosProblems(projects)];
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function checkPhoneBuilds(): Promise<void> {
  const problems = [...(await checkNativeProjects()), ...(await checkBundles())];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The phone builds pass.');
}

checkPhoneBuilds().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
