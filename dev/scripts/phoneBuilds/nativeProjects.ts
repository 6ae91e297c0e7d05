import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';
import { z } from 'zod';

import { PROJECT_DIRECTORY } from '../stack/environment';

import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const androidProjectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(androidProjectSchema) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: androidProjectSchema }) })),
});

export interface NativeProjects {
  appManifest: AndroidManifest;
  libraryManifests: AndroidManifest[];
  infoPlist: InfoPlist;
  hasPrivacyManifest: boolean;
}

async function runAutolinking(command: string): Promise<unknown> {
  return JSON.parse(await runExpo(['expo-modules-autolinking', command, '--platform', 'android', '--json']));
}

/** The manifests that Gradle merges into the app's, except those of Maven dependencies. */
async function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { modules } = expoModulesSchema.parse(await runAutolinking('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(await runAutolinking('react-native-config'));
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return Promise.all(
    projects
      .map((project) => path.join(project.sourceDir, MANIFEST_PATH))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
}

/** Runs prebuild on a copy in `directory`, because it rewrites package.json, ios/ and android/. */
export async function generateNativeProjects(directory: string): Promise<NativeProjects> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(['expo', 'prebuild', '--no-install'], directory);

  const appManifestPath = path.join(directory, 'android/app', MANIFEST_PATH);
  return {
    appManifest: await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath),
    libraryManifests: await readLibraryManifests(),
    infoPlist: plist.parse(await readFile(path.join(directory, 'ios/Tagdrop/Info.plist'), 'utf8')),
    hasPrivacyManifest: existsSync(path.join(directory, 'ios/Tagdrop/PrivacyInfo.xcprivacy')),
  };
}
