import { randomUUID } from 'node:crypto';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { buildStaffAuditContext } from '../database/auditContext';
import { Database } from '../database/database';
import { assertSameContent, requireFound } from '../http/assertions';
import { PhotosService } from '../photos/photos.service';
import { IssueReportsRepository } from './issueReports.repository';

@Injectable()
@Dependencies(Database, IssueReportsRepository, PhotosService)
export class IssueReportsService {
  constructor(database, reports, photos) {
    this.database = database;
    this.reports = reports;
    this.photos = photos;
  }

  /** Stores a report once, however often it arrives, and resolves to the issue's id. */
  async storeReport(caller, request) {
    const {
      id = randomUUID(),
      vehicleId,
      category,
      description,
      photoPaths,
    } = request;
    if (!(await this.reports.findReport(id)))
      await this.insertReport(caller, { ...request, id });
    const stored = await this.reports.findReport(id);
    const { riderId = stored.riderId } = request;
    assertSameContent(stored, {
      riderId,
      vehicleId,
      category,
      description,
      photoPaths,
      createdBy: caller.id,
    });
    return id;
  }

  async insertReport(caller, request) {
    const vehicle = requireFound(
      await this.reports.findVehicle(request.vehicleId, caller.zoneId),
    );
    await this.photos.assertUploadedBy(caller, request.photoPaths);

    // A queued report names the rider whom the agent saw, who may no longer have the vehicle.
    const { riderId = vehicle.riderId } = request;
    if (
      riderId &&
      riderId !== vehicle.riderId &&
      !(await this.reports.wasVehicleRider(vehicle.id, riderId))
    ) {
      throw new ProblemError('issue_rider_unknown');
    }
    await this.database.runTransaction(
      buildStaffAuditContext(caller.id, 'issue.report', request),
      transaction =>
        this.reports.insertIssue(transaction, {
          ...request,
          riderId,
          zoneId: caller.zoneId,
          createdBy: caller.id,
        }),
    );
  }
}
