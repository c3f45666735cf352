import { randomUUID } from 'node:crypto';
import { allocateShares, calculateValidity, SECOND_MS } from '@taktline/core';
import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import type { OrderRow } from '../database/models/orderModel';
import type { TicketRow } from '../database/models/ticketModel';
import { signBarcode } from './barcode';
import { calculateIncludedTaxCents } from './calculateIncludedTaxCents';
import type { SigningKeyLoader } from './signingKeys';

/** Creates one signed ticket per unit of a paid order. */
export async function issueTickets(
  {
    loadSigningKey,
    models,
  }: DatabaseContext & { loadSigningKey: SigningKeyLoader },
  order: OrderRow,
  { holderName, paidAt }: { holderName: string; paidAt: Date },
  transaction: Transaction,
): Promise<TicketRow[]> {
  const { currency, timeZone, totalCents, userId } = order;
  const signingKey = await loadSigningKey(transaction);
  // The barcode holds whole seconds.
  const nowMs = Math.floor(paidAt.getTime() / SECOND_MS) * SECOND_MS;
  const units = order.lines.flatMap(line =>
    Array.from({ length: line.quantity }, () => line),
  );
  const priceShares = allocateShares(
    totalCents,
    units.map(unit => unit.unitPriceCents),
  );
  const taxShares = allocateShares(
    calculateIncludedTaxCents(totalCents, order.taxRate),
    priceShares,
  );
  const tickets = units.map(async (unit, unitIndex) => {
    const { validFromMs, validToMs } = calculateValidity(unit, {
      requestedStartMs:
        unit.validFrom === null ? null : Date.parse(unit.validFrom),
      nowMs,
      timeZone,
    });
    const ticket = {
      id: randomUUID(),
      orderId: order.id,
      unitIndex,
      userId,
      productId: unit.productId,
      productNames: unit.productNames,
      kind: unit.kind,
      passenger: unit.passenger,
      zones: unit.zones,
      holderName,
      validFrom: new Date(validFromMs),
      validTo: new Date(validToMs),
      priceCents: priceShares[unitIndex],
      discountCents: unit.unitPriceCents - priceShares[unitIndex],
      taxCents: taxShares[unitIndex],
      currency,
      timeZone,
      issuedAt: new Date(nowMs),
    };
    return { ...ticket, ...(await signBarcode(ticket, signingKey)) };
  });
  return models.Ticket.bulkCreate(await Promise.all(tickets), { transaction });
}
