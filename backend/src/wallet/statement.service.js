import { addDays, getIndianDayStart, toIndianDay } from '@badlo/domain/days';
import { ProblemError } from '@badlo/domain/errors';
import { textField, timeField } from '@badlo/domain/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { object } from 'yup';
import { requireFound } from '../http/assertions';
import { buildPage, decodeCursor, serializePage } from '../http/pagination';
import { StatementRepository } from './statement.repository';

const SUMMARY_DAY_COUNT = 30;
const FIRST_POSITION = { at: 'infinity', sortKey: '' };
const cursorSchema = object({
  at: timeField().required(),
  sortKey: textField(200).required(),
});

@Injectable()
@Dependencies(StatementRepository)
export class StatementService {
  constructor(statements) {
    this.statements = statements;
  }

  /** With `expectedRiderId`, one rider's wallet is never shown under another's name. */
  async getWallet(caller, vehicleId, expectedRiderId) {
    const { riderId, ...wallet } = requireFound(
      await this.statements.findVehicleWallet(vehicleId, caller.zoneId),
    );
    if (expectedRiderId && expectedRiderId !== riderId)
      throw new ProblemError('vehicle_rider_changed');
    return wallet;
  }

  async listStatement(caller, vehicleId, { riderId, kind, cursor, limit }) {
    const position = decodeCursor(cursor, cursorSchema) ?? FIRST_POSITION;
    const { riderRef } = await this.getWallet(caller, vehicleId, riderId);
    const rows = await this.statements.listLines({
      riderRef,
      kind,
      position,
      rowCount: limit + 1,
    });
    return serializePage(buildPage(rows, limit));
  }

  async getSummary(caller, vehicleId, { riderId }) {
    const { riderRef, ...wallet } = await this.getWallet(
      caller,
      vehicleId,
      riderId,
    );
    const firstDay = addDays(toIndianDay(Date.now()), 1 - SUMMARY_DAY_COUNT);
    const since = getIndianDayStart(firstDay);
    const [lastTopUp, totals, closingBalances] = await Promise.all([
      this.statements.findLastTopUp(riderRef),
      this.statements.sumEntriesSince(riderRef, since),
      this.statements.listClosingBalances(riderRef, since, SUMMARY_DAY_COUNT),
    ]);
    const dailyBalances = closingBalances.map((balancePaise, index) => ({
      day: addDays(firstDay, index),
      balancePaise,
    }));
    return { ...wallet, ...totals, lastTopUp, dailyBalances };
  }
}
