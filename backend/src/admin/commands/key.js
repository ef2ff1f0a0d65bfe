import { API_KEY_SCOPES, PARTNER_GRANTS } from '@badlo/domain/enums';
import { InvalidArgumentError, Option } from 'commander';
import { KeysModule } from '../../keys/keys.module';
import { KeysService } from '../../keys/keys.service';
import { printTable } from '../output';
import { runWithService } from '../runWithService';

const KEYS = { module: KeysModule, service: KeysService };

function parseGrants(text) {
  const grants = text.split(',').map(grant => grant.trim());
  if (!grants.every(grant => PARTNER_GRANTS.includes(grant))) {
    throw new InvalidArgumentError(
      `Allowed grants are ${PARTNER_GRANTS.join(', ')}.`,
    );
  }
  return PARTNER_GRANTS.filter(grant => grants.includes(grant));
}

async function createKey(name, { scope, partner, grant }) {
  if (!name.trim()) throw new Error('A key needs a name.');
  if (scope === 'partner' && !partner)
    throw new Error('--scope partner needs --partner <name>.');
  if (scope !== 'partner' && (partner || grant))
    throw new Error('--partner and --grant need --scope partner.');
  const key = await runWithService(KEYS, keys =>
    keys.createKey({ name, scope, partnerName: partner, grants: grant }),
  );
  console.log(
    `Created the ${scope} key "${name}". It is shown only this once:`,
  );
  console.log(key);
}

async function listKeys() {
  const rows = await runWithService(KEYS, keys => keys.listKeys());
  printTable(
    ['NAME', 'SCOPE', 'PARTNER', 'GRANTS', 'CREATED', 'REVOKED'],
    rows.map(key => [
      key.name,
      key.scope,
      key.partnerName ?? '-',
      key.grants.join(',') || '-',
      key.createdAt.toISOString(),
      key.revokedAt?.toISOString() ?? '-',
    ]),
  );
}

async function revokeKey(name) {
  await runWithService(KEYS, keys => keys.revokeKey(name));
  console.log(`Revoked the key "${name}".`);
}

export function addKeyCommands(program) {
  const key = program
    .command('key')
    .description("manage other systems' API keys");
  key
    .command('create <name>')
    .description('create a key and print it as the last line')
    .addOption(
      new Option('--scope <scope>')
        .choices(API_KEY_SCOPES)
        .makeOptionMandatory(),
    )
    .option('--partner <name>', 'the partner fleet whose riders the key reads')
    .option(
      '--grant <grants>',
      `any of ${PARTNER_GRANTS.join(',')}`,
      parseGrants,
    )
    .action(createKey);
  key.command('list').description('list the keys').action(listKeys);
  key
    .command('revoke <name>')
    .description('stop a key from working')
    .action(revokeKey);
}
