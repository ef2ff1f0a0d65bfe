import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { MetricsService } from './metrics.service';

@Module({
  imports: [NoticesModule],
  providers: [MetricsService],
  exports: [MetricsService],
})
export class MetricsModule {}
