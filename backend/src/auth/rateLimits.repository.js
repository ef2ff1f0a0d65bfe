import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

@Injectable()
@Dependencies(Database)
export class RateLimitsRepository {
  constructor(database) {
    this.database = database;
  }

  incrementCounter(name, bucket, windowSeconds) {
    return this.database.queryRow(
      `INSERT INTO rate_limit_counters AS counter (name, bucket, attempt_count, resets_at)
       VALUES ($1, $2, 1, now() + make_interval(secs => $3))
       ON CONFLICT (name, bucket) DO UPDATE SET
         attempt_count = CASE WHEN counter.resets_at > now() THEN counter.attempt_count + 1 ELSE 1 END,
         resets_at = CASE WHEN counter.resets_at > now() THEN counter.resets_at ELSE excluded.resets_at END
       RETURNING attempt_count AS "attemptCount",
         ceil(extract(epoch FROM resets_at - now()))::integer AS "retryAfterSeconds"`,
      [name, bucket, windowSeconds],
    );
  }

  async decrementCounter(name, bucket) {
    await this.database.queryRows(
      `UPDATE rate_limit_counters SET attempt_count = attempt_count - 1
       WHERE name = $1 AND bucket = $2 AND attempt_count > 0`,
      [name, bucket],
    );
  }

  async resetCounter(name, bucket) {
    await this.database.queryRows(
      'UPDATE rate_limit_counters SET attempt_count = 0 WHERE name = $1 AND bucket = $2',
      [name, bucket],
    );
  }
}
