import { writeFile } from 'node:fs/promises';
import { decodeProtectedHeader } from 'jose';
import { expect, test } from 'vitest';
import { SINGLE_CART } from '../../../../../../dev/testing/setUpTicketing';
import { submitApproval } from '../../../../../../dev/ticketing/createRiderClient';
import { setUpCommands } from './setUpCommands';

const { fixture, getFilePath, runCommand } = setUpCommands();
const OTHER_SECRET = { SERVER_SECRET: 'another-secret-of-32-characters!' };
const getKeyId = ticket => decodeProtectedHeader(ticket.barcodePayload).kid;

/** Downloads the two published files and verifies without a database. */
async function verifyTicket({ barcodePayload }) {
  const options = [];
  for (const name of ['keys', 'revocations']) {
    const response = await fetch(`${fixture.server.apiUrl}/inspection/${name}`);
    await writeFile(getFilePath(name), await response.text());
    options.push(`--${name}`, getFilePath(name));
  }
  return runCommand(['ticket', 'verify', `${barcodePayload}\r\n`, ...options], {
    DATABASE_URL: '',
  });
}

async function buyTicket(rider) {
  return (await rider.buyTickets(SINGLE_CART)).tickets[0];
}

test('a purchased ticket verifies offline until it is revoked or expires', async () => {
  const holderName = '語'.repeat(60);
  const rider = await fixture.signInRider(holderName);
  const [ticket, refundedTicket] = [
    await buyTicket(rider),
    await buyTicket(rider),
  ];
  await runCommand(`order refund ${refundedTicket.id}`);
  expect(await verifyTicket(ticket)).toContain(`Holder          ${holderName}`);
  await expect(verifyTicket(refundedTicket)).rejects.toThrow(
    'rejected: revoked',
  );
  fixture.advanceMinutes(91);
  await expect(verifyTicket(ticket)).rejects.toThrow('rejected: expired');
});

test('a new key is published before it signs, and only withdrawal invalidates barcodes', async () => {
  const rider = await fixture.signInRider();
  const [, newKeyId] = (
    await runCommand('signing-key rotate --delay-hours 1')
  ).split(' ');
  expect(
    (await rider.sendRequest('GET', '/inspection/keys')).body.keys.at(-1).kid,
  ).toBe(newKeyId);
  expect(await runCommand('signing-key list')).toContain(
    `${newKeyId}\tscheduled`,
  );
  const oldTicket = await buyTicket(rider);
  await expect(
    runCommand(`signing-key withdraw ${getKeyId(oldTicket)}`),
  ).rejects.toThrow('is active');

  fixture.advanceMinutes(60);
  expect(getKeyId(await buyTicket(rider))).toBe(newKeyId);
  expect(await verifyTicket(oldTicket)).toContain('Status          valid');

  await runCommand(`signing-key withdraw ${getKeyId(oldTicket)}`);
  await expect(verifyTicket(oldTicket)).rejects.toThrow(
    'rejected: unknown_key',
  );
  const { tickets } = await rider.getOrder(oldTicket.orderId);
  expect(await verifyTicket(tickets[0])).toContain('Status          valid');
});

test('an instance whose secret does not decrypt the key neither starts nor captures a payment', async () => {
  fixture.advanceMinutes(60);
  await expect(fixture.server.startInstance(0, OTHER_SECRET)).rejects.toThrow(
    'does not decrypt',
  );
  await expect(runCommand('signing-key rotate', OTHER_SECRET)).rejects.toThrow(
    'does not decrypt',
  );

  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  await runCommand('signing-key rotate --new-secret', OTHER_SECRET);
  await fetch(await submitApproval(checkout));
  expect(fixture.getCapture(checkout.order)).toBeUndefined();
  await runCommand('signing-key rotate --new-secret');
  expect((await rider.getOrder(checkout.order.id)).order.status).toBe('paid');
});
