import { randomUUID } from 'node:crypto';
import { ISSUE_STATUSES } from '@badlo/domain/enums';
import { ProblemError } from '@badlo/domain/errors';
import {
  findTransitionProblem,
  ISSUE_TRANSITIONS,
} from '@badlo/domain/statusTransitions';
import { Dependencies, Injectable } from '@nestjs/common';
import { buildStaffAuditContext } from '../database/auditContext';
import { Database } from '../database/database';
import {
  assertSameContent,
  requireFound,
  throwIfProblem,
} from '../http/assertions';
import {
  buildPage,
  decodeCursor,
  serializePage,
  FIRST_TIME_AND_ID,
  timeAndIdCursorSchema,
} from '../http/pagination';
import { StaffRepository } from '../staff/staff.repository';
import { IssueNotesRepository } from './issueNotes.repository';
import { IssuesRepository } from './issues.repository';

@Injectable()
@Dependencies(Database, IssuesRepository, IssueNotesRepository, StaffRepository)
export class IssuesService {
  constructor(database, issues, notes, staff) {
    this.database = database;
    this.issues = issues;
    this.notes = notes;
    this.staff = staff;
  }

  async listIssues(caller, { scope, status, cursor, limit }) {
    const rows = await this.issues.listIssues({
      zoneId: caller.zoneId,
      assigneeId: scope === 'mine' ? caller.id : null,
      statuses: status ? [...new Set(status.split(','))] : ISSUE_STATUSES,
      position:
        decodeCursor(cursor, timeAndIdCursorSchema) ?? FIRST_TIME_AND_ID,
      rowCount: limit + 1,
    });
    return serializePage(buildPage(rows, limit));
  }

  countIssues(caller) {
    return this.issues.countUnresolved(caller.zoneId, caller.id);
  }

  async getIssue(caller, id) {
    return requireFound(await this.issues.findDetailJson(id, caller.zoneId));
  }

  async changeIssue(caller, id, change) {
    const action = change.status ? 'issue.change_status' : 'issue.reassign';
    await this.database.runTransaction(
      buildStaffAuditContext(caller.id, action, change),
      async transaction => {
        const issue = requireFound(
          await this.issues.lockIssue(transaction, id, caller.zoneId),
        );
        if (
          change.updatedAt &&
          Date.parse(change.updatedAt) !== issue.updatedAt.getTime()
        ) {
          throw new ProblemError('issue_outdated');
        }
        if (change.status) {
          throwIfProblem(
            findTransitionProblem(ISSUE_TRANSITIONS, {
              from: issue.status,
              to: change.status,
              role: caller.role,
            }),
          );
        } else {
          await this.assertCanReassign(
            transaction,
            caller,
            issue,
            change.assigneeId,
          );
          if (change.assigneeId === issue.assigneeId) return;
        }
        await this.issues.applyChange(transaction, id, {
          ...change,
          actorId: caller.id,
        });
      },
    );
    return this.getIssue(caller, id);
  }

  async assertCanReassign(transaction, caller, issue, assigneeId) {
    if (caller.role !== 'supervisor') throw new ProblemError('not_allowed');
    if (issue.status === 'closed') throw new ProblemError('issue_closed');
    if (
      !(await this.staff.isActiveInZone(transaction, assigneeId, caller.zoneId))
    )
      throw new ProblemError('assignee_unavailable');
  }

  async addNote(caller, issueId, request) {
    const { vehicleId } = requireFound(
      await this.issues.findIssue(issueId, caller.zoneId),
    );
    const content = {
      id: request.id ?? randomUUID(),
      issueId,
      authorId: caller.id,
      text: request.text,
    };
    await this.database.runTransaction(
      buildStaffAuditContext(caller.id, 'issue_note.add', {
        ...request,
        vehicleId,
      }),
      transaction => this.notes.insertNote(transaction, content),
    );
    const note = await this.notes.findNote(content.id);
    assertSameContent(note, content);
    return note;
  }
}
