import { idParamsSchema } from '@badlo/domain/schemas/fields';
import {
  issueChangeSchema,
  issueQuerySchema,
  issueRequestSchema,
  noteRequestSchema,
} from '@badlo/domain/schemas/issues';
import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Patch,
  Post,
} from '@nestjs/common';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { pageOf } from '../http/responseFields';
import { ValidBody, ValidParams, ValidQuery } from '../http/validation';
import { IssueReportsService } from './issueReports.service';
import {
  issueCountsResponse,
  issueDetailResponse,
  issueResponse,
  noteResponse,
} from './issues.responses';
import { IssuesService } from './issues.service';

@Controller('issues')
@Dependencies(IssuesService, IssueReportsService)
export class IssuesController {
  constructor(issues, reports) {
    this.issues = issues;
    this.reports = reports;
  }

  @Post()
  @Allow(STAFF)
  @Operation('Report an issue', { status: 201, response: issueDetailResponse })
  @Bind(Caller(), ValidBody(issueRequestSchema))
  async reportIssue(caller, request) {
    return this.issues.getIssue(
      caller,
      await this.reports.storeReport(caller, request),
    );
  }

  @Get()
  @Allow(STAFF)
  @Operation("List the caller's or the zone's issues", {
    response: pageOf(issueResponse),
  })
  @Bind(Caller(), ValidQuery(issueQuerySchema))
  listIssues(caller, query) {
    return this.issues.listIssues(caller, query);
  }

  @Get('counts')
  @Allow(STAFF)
  @Operation('Count the issues that are open or in progress', {
    response: issueCountsResponse,
  })
  @Bind(Caller())
  countIssues(caller) {
    return this.issues.countIssues(caller);
  }

  @Get(':id')
  @Allow(STAFF)
  @Operation('Read an issue with its notes and history', {
    response: issueDetailResponse,
  })
  @Bind(Caller(), ValidParams(idParamsSchema))
  getIssue(caller, { id }) {
    return this.issues.getIssue(caller, id);
  }

  @Patch(':id')
  @Allow(STAFF)
  @Operation("Change an issue's status or assignee", {
    response: issueDetailResponse,
  })
  @Bind(Caller(), ValidParams(idParamsSchema), ValidBody(issueChangeSchema))
  changeIssue(caller, { id }, change) {
    return this.issues.changeIssue(caller, id, change);
  }

  @Post(':id/notes')
  @Allow(STAFF)
  @Operation('Add a note to an issue', { status: 201, response: noteResponse })
  @Bind(Caller(), ValidParams(idParamsSchema), ValidBody(noteRequestSchema))
  addNote(caller, { id }, request) {
    return this.issues.addNote(caller, id, request);
  }
}
