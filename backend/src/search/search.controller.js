import { VEHICLE_TYPES } from '@badlo/domain/enums';
import { searchQuerySchema } from '@badlo/domain/schemas/roadside';
import { MATCH_KINDS } from '@badlo/domain/search';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { enumOf, objectOf, pageOf, text, uuid } from '../http/responseFields';
import { ValidQuery } from '../http/validation';
import { SearchService } from './search.service';

const matchResponse = objectOf({
  id: uuid,
  registration: text,
  type: enumOf(VEHICLE_TYPES),
  riderName: text.nullable(),
  matchedBy: enumOf(MATCH_KINDS),
});

@Controller('search')
@Dependencies(SearchService)
export class SearchController {
  constructor(search) {
    this.search = search;
  }

  @Get()
  @Allow(STAFF)
  @Operation(
    'Find vehicles by phone suffix, registration, battery serial or keyfob UID',
    { response: pageOf(matchResponse) },
  )
  @Bind(Caller(), ValidQuery(searchQuerySchema))
  searchVehicles(caller, query) {
    return this.search.searchVehicles(caller, query);
  }
}
