import { STATEMENT_LINE_KINDS } from '@badlo/domain/enums';
import {
  arrayOf,
  day,
  enumOf,
  integer,
  objectOf,
  text,
  time,
} from '../http/responseFields';

export const walletResponse = objectOf({
  balancePaise: integer.nullable(),
  updatedAt: time.nullable(),
});

export const walletSummaryResponse = walletResponse.shape({
  lastTopUp: objectOf({ amountPaise: integer, at: time }).nullable(),
  moneyInPaise: integer,
  moneyOutPaise: integer,
  dailyBalances: arrayOf(objectOf({ day, balancePaise: integer.nullable() })),
});

export const statementLineResponse = objectOf({
  id: text.nullable(),
  kind: enumOf(STATEMENT_LINE_KINDS),
  amountPaise: integer,
  balanceAfterPaise: integer.nullable(),
  at: time,
  note: text.nullable(),
});
