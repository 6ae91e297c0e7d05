import path from 'node:path';

import { PROJECT_DIRECTORY } from '../stack/environment';
import { runProgram } from '../stack/programs';

const BIN_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules', '.bin');

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  CI: '1',
};

/** Runs one of Expo's programs with release settings and returns its standard output. */
export function runExpo(
  [name, ...args]: [string, ...string[]],
  directory = PROJECT_DIRECTORY,
): Promise<string> {
  return runProgram(path.join(BIN_DIRECTORY, name), args, { directory, environment: RELEASE_ENVIRONMENT });
}
