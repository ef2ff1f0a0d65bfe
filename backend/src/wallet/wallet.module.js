import { Module } from '@nestjs/common';
import { LedgerRepository } from './ledger.repository';
import { LedgerService } from './ledger.service';
import { StatementRepository } from './statement.repository';
import { StatementService } from './statement.service';
import { WalletController } from './wallet.controller';

@Module({
  controllers: [WalletController],
  providers: [
    LedgerRepository,
    LedgerService,
    StatementRepository,
    StatementService,
  ],
  exports: [LedgerRepository, LedgerService],
})
export class WalletModule {}
