import { screen, userEvent } from '@testing-library/react-native';

import { createId } from '@/api/ids';
import { createSession } from '@/services/session/createSession';

import { buildDealBody } from '../../../dev/testing/builders';
import { createTestPlatform, TEST_PHOTO } from '../../../dev/testing/createTestPlatform';
import { renderApp } from '../../../dev/testing/renderApp';

const VALIDATION_FAULT = { status: 422, code: 'validation_failed', errors: { description: ['Invalid.'] } };

async function openOutboxWithFailedDeal(fault) {
  const platform = createTestPlatform();
  platform.api.addFault('POST /deals', fault);
  const session = await createSession(platform);
  await session.outbox.enqueue(
    { type: 'createDeal', recordId: createId(), body: buildDealBody() },
    { photoUris: [TEST_PHOTO.uri] },
  );
  await session.outbox.flush();
  await session.close();

  await renderApp(platform);
  await userEvent.press(await screen.findByRole('button', { name: /^1 change/ }));
  await screen.findByText('Patio Heater, $99.97');
  return platform;
}

test('Send now delivers a pending entry', async () => {
  const platform = await openOutboxWithFailedDeal({ status: 500 });
  platform.api.clearFaults();

  await userEvent.press(screen.getByRole('button', { name: 'Send now' }));

  await screen.findByText('Everything is sent');
  expect(platform.api.records.deals).toHaveLength(1);
});

test('a rejected entry states the reason', async () => {
  await openOutboxWithFailedDeal(VALIDATION_FAULT);

  expect(screen.getByText("Some details weren't accepted.")).toBeOnTheScreen();
});

test('Edit reopens the form with the values of the rejected deal', async () => {
  await openOutboxWithFailedDeal(VALIDATION_FAULT);

  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(await screen.findByDisplayValue('Patio Heater')).toBeOnTheScreen();
});

test.each([
  ['rejected', VALIDATION_FAULT],
  ['pending', { status: 500 }],
])('a confirmed discard removes a %s entry', async (_status, fault) => {
  await openOutboxWithFailedDeal(fault);
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await userEvent.press(screen.getByRole('button', { name: 'Yes, discard' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
