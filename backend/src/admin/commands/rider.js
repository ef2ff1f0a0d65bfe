import { Argument } from 'commander';
import { ConsentsService } from '../../partners/consents.service';
import { PartnersModule } from '../../partners/partners.module';
import { printTable } from '../output';
import { runWithService } from '../runWithService';

const CONSENTS = { module: PartnersModule, service: ConsentsService };

async function recordConsent(ref, answer) {
  const isGranted = answer === 'yes';
  const { partnerName } = await runWithService(CONSENTS, consents =>
    consents.recordConsent(ref, isGranted),
  );
  console.log(
    isGranted
      ? `${ref} consents to sharing with ${partnerName}.`
      : `${ref} consents to no sharing.`,
  );
}

async function listDisclosures(ref) {
  const rows = await runWithService(CONSENTS, consents =>
    consents.listDisclosures(ref),
  );
  if (rows.length === 0) {
    console.log(`No partner has received anything about ${ref}.`);
    return;
  }
  printTable(
    ['PARTNER', 'KEY', 'DATA', 'REQUESTS', 'FIRST', 'LAST'],
    rows.map(row => [
      row.partnerName,
      row.keyName,
      row.kinds.join(','),
      row.requestCount,
      row.firstAt.toISOString(),
      row.lastAt.toISOString(),
    ]),
  );
}

export function addRiderCommands(program) {
  const rider = program
    .command('rider')
    .description("manage the sharing of a rider's data");
  rider
    .command('consent <ref>')
    .description("record a rider's consent to sharing with their partner fleet")
    .addArgument(new Argument('<answer>').choices(['yes', 'no']))
    .action(recordConsent);
  rider
    .command('disclosures <ref>')
    .description('list who received what about a rider')
    .action(listDisclosures);
}
