import { Module } from '@nestjs/common';
import { NoticesDispatcher } from './notices.dispatcher';
import { NoticesRepository } from './notices.repository';

@Module({
  providers: [NoticesDispatcher, NoticesRepository],
  exports: [NoticesRepository],
})
export class NoticesModule {}
