import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { StaffModule } from '../staff/staff.module';
import { IssueNotesRepository } from './issueNotes.repository';
import { IssueReportsRepository } from './issueReports.repository';
import { IssueReportsService } from './issueReports.service';
import { IssuesController } from './issues.controller';
import { IssuesRepository } from './issues.repository';
import { IssuesService } from './issues.service';

@Module({
  imports: [PhotosModule, StaffModule],
  controllers: [IssuesController],
  providers: [
    IssuesRepository,
    IssuesService,
    IssueNotesRepository,
    IssueReportsRepository,
    IssueReportsService,
  ],
})
export class IssuesModule {}
