import { startTestStack } from './stack/testStack';

export default async function setUpRun(): Promise<void> {
  // Playwright runs the teardown after SIGINT only.
  for (const signal of ['SIGTERM', 'SIGHUP']) process.on(signal, () => process.kill(process.pid, 'SIGINT'));
  await startTestStack();
}
