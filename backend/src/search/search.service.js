import { numberField } from '@badlo/domain/schemas/fields';
import { buildSearchKeys } from '@badlo/domain/search';
import { Dependencies, Injectable } from '@nestjs/common';
import { object } from 'yup';
import { decodeCursor, encodeCursor } from '../http/pagination';
import { SearchRepository } from './search.repository';

const cursorSchema = object({
  offset: numberField().integer().min(0).required(),
});

@Injectable()
@Dependencies(SearchRepository)
export class SearchService {
  constructor(search) {
    this.search = search;
  }

  async searchVehicles(caller, { q, cursor, limit }) {
    const start = decodeCursor(cursor, cursorSchema)?.offset ?? 0;
    const end = start + limit;
    const matches = await this.search.listMatches({
      zoneId: caller.zoneId,
      ...buildSearchKeys(q),
    });
    // A vehicle that matches in two ways is listed once, by its better match.
    const items = matches.filter(
      (match, index) =>
        matches.findIndex(({ id }) => id === match.id) === index,
    );
    return {
      items: items.slice(start, end),
      nextCursor: items.length > end ? encodeCursor({ offset: end }) : null,
    };
  }
}
