import { STATEMENT_LINE_KINDS, WALLET_ENTRY_KINDS } from '@badlo/domain/enums';
import fc from 'fast-check';
import { startBuiltServer } from '../../../test/support/builtServer';
import { getMinutesAgo, listAllPages } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const BATCH_COUNT = 4;
const RIDER_COUNT = 3;

const anyEvent = fc.record({
  rider: fc.nat(RIDER_COUNT - 1),
  kind: fc.constantFrom('balance', 'balance', ...WALLET_ENTRY_KINDS),
  paise: fc.oneof(
    fc.integer({ min: -2, max: 2 }),
    fc.integer({ min: -1e11, max: 1e11 }),
  ),
  minute: fc.nat(12),
  // The batches that carry the event. More than one is a repeat.
  batchIndexes: fc.array(fc.nat(BATCH_COUNT - 1), {
    minLength: 1,
    maxLength: 3,
  }),
});

/** A rider has at most one stated balance at any time. */
const anyHistory = fc.uniqueArray(anyEvent, {
  minLength: 10,
  maxLength: 40,
  selector: event =>
    event.kind === 'balance' ? `${event.rider} ${event.minute}` : event,
});

/** Replays one rider's events in time order. */
function computeExpectedWallet(events) {
  const ordered = events.toSorted(
    (left, right) =>
      left.minute - right.minute ||
      (left.kind === 'balance') - (right.kind === 'balance'),
  );
  const firstStatedIndex = ordered.findIndex(event => event.kind === 'balance');
  const sumBeforeFirst = ordered
    .slice(0, firstStatedIndex)
    .reduce((sum, event) => sum + event.paise, 0);
  let balance =
    firstStatedIndex < 0
      ? null
      : ordered[firstStatedIndex].paise - sumBeforeFirst;

  const lines = [];
  for (const { kind, paise } of ordered) {
    const amountPaise = kind === 'balance' ? paise - balance : paise;
    if (balance !== null) balance += amountPaise;
    if (kind !== 'balance')
      lines.unshift({ kind, amountPaise, balanceAfterPaise: balance });
    else if (amountPaise !== 0)
      lines.unshift({
        kind: 'unexplained',
        amountPaise,
        balanceAfterPaise: balance,
      });
  }
  return { balance, lines };
}

describe('with two server processes', () => {
  let secondServer;
  beforeAll(async () => {
    secondServer = await startBuiltServer(server.environment);
  });
  afterAll(() => secondServer.stop());

  test('any history, shuffled, repeated and sent in concurrent batches, gives the balance and statement of the model', async () => {
    const zone = await server.createStaffedZone();
    const firstClient = await server.createKeyClient('billing');
    const clients = [
      firstClient,
      server.createClient(firstClient.token, secondServer.url),
    ];
    const startMs = getMinutesAgo(60).getTime();

    await fc.assert(
      fc.asyncProperty(
        anyHistory,
        fc.constantFrom(...STATEMENT_LINE_KINDS),
        async (history, filteredKind) => {
          const vehicles = await Promise.all(
            Array.from({ length: RIDER_COUNT }, () =>
              zone.createVehicle({ charges: [], keyfob: null }),
            ),
          );
          const batches = Array.from({ length: BATCH_COUNT }, () => []);
          history.forEach(
            ({ rider, kind, paise, minute, batchIndexes }, index) => {
              const riderRef = vehicles[rider].rider.ref;
              const fields =
                kind === 'balance'
                  ? { type: 'wallet.balance', balancePaise: paise }
                  : {
                      type: 'wallet.entry',
                      id: `${riderRef}-${100 + index}`,
                      kind,
                      amountPaise: paise,
                    };
              for (const batchIndex of batchIndexes)
                batches[batchIndex].push({
                  ...fields,
                  riderRef,
                  at: new Date(startMs + minute * 60_000),
                });
            },
          );

          const responses = await Promise.all(
            batches.map((events, index) =>
              clients[index % 2].post('/events', { events }),
            ),
          );
          expect(responses.flatMap(({ body }) => body.rejected)).toEqual([]);

          for (const [rider, { id }] of vehicles.entries()) {
            const { balance, lines } = computeExpectedWallet(
              history.filter(event => event.rider === rider),
            );
            expect(
              (await zone.agent.get(`/vehicles/${id}`)).body.wallet
                .balancePaise,
            ).toBe(balance);
            expect(
              await listAllPages(
                zone.agent,
                `/vehicles/${id}/statement?limit=3`,
              ),
            ).toMatchObject(lines);
            expect(
              await listAllPages(
                zone.agent,
                `/vehicles/${id}/statement?limit=1&kind=${filteredKind}`,
              ),
            ).toMatchObject(lines.filter(line => line.kind === filteredKind));
          }
        },
      ),
      { numRuns: 40 },
    );
  });
});
