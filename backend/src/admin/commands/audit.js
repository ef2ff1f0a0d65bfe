import { InvalidArgumentError } from 'commander';
import { AuditModule } from '../../audit/audit.module';
import { ChainVerificationService } from '../../audit/chainVerification.service';
import { createProgressPrinter } from '../output';
import { runWithService } from '../runWithService';

function parseHash(text) {
  const hash = text.trim().toLowerCase();
  if (!/^[0-9a-f]{64}$/.test(hash))
    throw new InvalidArgumentError('A head has 64 hex digits.');
  return hash;
}

async function verifyChain({ head }) {
  const result = await runWithService(
    { module: AuditModule, service: ChainVerificationService },
    verification =>
      verification.verifyChain({
        knownHead: head,
        onProgress: createProgressPrinter('seals'),
      }),
  );
  console.log(
    `Verified ${result.entryCount} entries in ${result.sealCount} seals. Not sealed yet: ${result.unsealedCount}.`,
  );
  if (result.knownSeal)
    console.log(
      `The chain passes through the given head at seal ${result.knownSeal.number}.`,
    );
  if (result.sealCount > 0) console.log(`Head: ${result.head}`);
}

export function addAuditCommands(program) {
  program
    .command('audit')
    .description('check the audit log')
    .command('verify')
    .description('prove that no sealed entry was altered, removed or added')
    .option(
      '--head <hash>',
      'a head kept earlier, which the chain must pass through',
      parseHash,
    )
    .action(verifyChain);
}
