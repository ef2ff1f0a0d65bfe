import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { ConsentsService } from './consents.service';
import { DisclosuresRepository } from './disclosures.repository';
import { PartnersController } from './partners.controller';
import { PartnersRepository } from './partners.repository';
import { PartnersService } from './partners.service';

@Module({
  imports: [PhotosModule],
  controllers: [PartnersController],
  providers: [
    ConsentsService,
    DisclosuresRepository,
    PartnersRepository,
    PartnersService,
  ],
})
export class PartnersModule {}
