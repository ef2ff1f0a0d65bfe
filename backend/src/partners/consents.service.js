import { Dependencies, Injectable } from '@nestjs/common';
import { OPERATOR_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { DisclosuresRepository } from './disclosures.repository';

@Injectable()
@Dependencies(Database, DisclosuresRepository)
export class ConsentsService {
  constructor(database, disclosures) {
    this.database = database;
    this.disclosures = disclosures;
  }

  /** Consent goes to the rider's current partner. A withdrawal also covers former ones. */
  async recordConsent(riderRef, isGranted) {
    const rider = await this.getRider(riderRef);
    if (isGranted && !rider.partnerName)
      throw new Error(`Rider ${riderRef} belongs to no partner fleet.`);
    await this.database.runTransaction(
      OPERATOR_AUDIT_CONTEXT,
      async transaction => {
        await this.disclosures.saveConsent(transaction, rider.id, isGranted);
        if (!isGranted)
          await this.disclosures.withdrawAllConsents(transaction, rider.id);
      },
    );
    return rider;
  }

  async listDisclosures(riderRef) {
    const rider = await this.getRider(riderRef);
    return this.disclosures.listRiderDisclosures(rider.id);
  }

  async getRider(riderRef) {
    const rider = await this.disclosures.findRider(riderRef);
    if (!rider) throw new Error(`No rider has the ref ${riderRef}.`);
    return rider;
  }
}
