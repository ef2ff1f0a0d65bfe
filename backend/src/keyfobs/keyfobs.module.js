import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { KeyfobsController } from './keyfobs.controller';
import { KeyfobsRepository } from './keyfobs.repository';
import { KeyfobsService } from './keyfobs.service';

@Module({
  imports: [NoticesModule],
  controllers: [KeyfobsController],
  providers: [KeyfobsRepository, KeyfobsService],
  exports: [KeyfobsRepository, KeyfobsService],
})
export class KeyfobsModule {}
