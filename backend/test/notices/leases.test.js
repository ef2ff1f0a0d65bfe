import { MINUTE_MS } from '@badlo/domain/durations';
import { pino } from 'pino';
import { createDatabase } from '../../../test/support/databases';
import { Scheduler } from '../../src/background/scheduler';
import { Database } from '../../src/database/database';
import { NoticesDispatcher } from '../../src/notices/notices.dispatcher';
import { NoticesRepository } from '../../src/notices/notices.repository';

const logger = pino({ level: 'silent' });

let testDatabase;
let database;
let notices;

beforeEach(async () => {
  testDatabase = await createDatabase();
  database = new Database(
    { database: { connectionString: testDatabase.url } },
    logger,
  );
  notices = new NoticesRepository(database);
  await notices.insertNotice(database, 'battery.removed', 'BX1', {});
});

afterEach(async () => {
  jest.restoreAllMocks();
  await database.close();
  await testDatabase.drop();
});

test('a claim that returns after its lease has ended sends nothing', async () => {
  const claimedNotices = await notices.claimDueNotices(1, MINUTE_MS);
  jest
    .spyOn(notices, 'claimDueNotices')
    .mockResolvedValue([])
    .mockImplementationOnce(async () => {
      const delayedTimeMs = Date.now() + MINUTE_MS;
      jest.spyOn(Date, 'now').mockReturnValue(delayedTimeMs);
      return claimedNotices;
    });
  const sendNotice = jest.fn();

  await new NoticesDispatcher(
    notices,
    { sendNotice },
    new Scheduler(logger),
    logger,
  ).deliverDueNotices();
  expect(claimedNotices).toHaveLength(1);
  expect(sendNotice).not.toHaveBeenCalled();
});

test("the failure of an earlier attempt does not end a later attempt's lease", async () => {
  const [earlierAttempt] = await notices.claimDueNotices(1, 0);
  await notices.claimDueNotices(1, MINUTE_MS);
  await notices.scheduleRetry(earlierAttempt, 0);
  expect(await notices.claimDueNotices(1, MINUTE_MS)).toEqual([]);
});
