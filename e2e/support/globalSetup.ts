import { startTestStack } from './stack/testStack';

export default async function setUpRun(): Promise<void> {
  // Playwright runs the teardown after SIGINT only.
  process.on('SIGTERM', () => process.kill(process.pid, 'SIGINT'));
  await startTestStack();
}
