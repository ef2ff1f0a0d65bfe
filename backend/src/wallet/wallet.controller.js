import { STATEMENT_LINE_KINDS } from '@badlo/domain/enums';
import {
  enumField,
  idParamsSchema,
  pageFields,
  uuidField,
} from '@badlo/domain/schemas/fields';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { object } from 'yup';
import { Allow, Caller, STAFF } from '../auth/access';
import { Operation } from '../http/operation';
import { pageOf } from '../http/responseFields';
import { ValidParams, ValidQuery } from '../http/validation';
import { StatementService } from './statement.service';
import {
  statementLineResponse,
  walletSummaryResponse,
} from './wallet.responses';

const walletQuerySchema = object({ riderId: uuidField() });
const statementQuerySchema = walletQuerySchema.shape({
  kind: enumField(STATEMENT_LINE_KINDS),
  ...pageFields,
});

@Controller('vehicles/:id')
@Dependencies(StatementService)
export class WalletController {
  constructor(statements) {
    this.statements = statements;
  }

  @Get('wallet')
  @Allow(STAFF)
  @Operation("Read the rider's balance and a summary of the last 30 days", {
    response: walletSummaryResponse,
  })
  @Bind(Caller(), ValidParams(idParamsSchema), ValidQuery(walletQuerySchema))
  getWalletSummary(caller, { id }, query) {
    return this.statements.getSummary(caller, id, query);
  }

  @Get('statement')
  @Allow(STAFF)
  @Operation("List the rider's wallet statement", {
    response: pageOf(statementLineResponse),
  })
  @Bind(Caller(), ValidParams(idParamsSchema), ValidQuery(statementQuerySchema))
  listStatement(caller, { id }, query) {
    return this.statements.listStatement(caller, id, query);
  }
}
