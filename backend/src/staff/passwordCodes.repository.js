import { Injectable } from '@nestjs/common';

@Injectable()
export class PasswordCodesRepository {
  async replaceCode(transaction, staffId, codeHash, lifetimeMs) {
    await transaction.queryRows(
      `INSERT INTO password_codes (staff_id, code_hash, expires_at)
       VALUES ($1, $2, now() + $3 * interval '1 millisecond')
       ON CONFLICT (staff_id) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0, used_at = NULL`,
      [staffId, codeHash, lifetimeMs],
    );
  }

  /** Uses one attempt of the person's code. Resolves to null if they have no usable code. */
  claimAttempt(transaction, email, maxAttempts) {
    return transaction.queryRow(
      `UPDATE password_codes SET attempt_count = attempt_count + 1
       WHERE staff_id = (SELECT id FROM staff WHERE auth_subject = $1 AND active)
         AND used_at IS NULL AND expires_at > now() AND attempt_count < $2
       RETURNING staff_id AS "staffId", code_hash AS "codeHash"`,
      [email, maxAttempts],
    );
  }

  /** Resolves to false if another request used or replaced the code first. */
  async markCodeUsed(transaction, { staffId, codeHash }) {
    const row = await transaction.queryRow(
      `UPDATE password_codes SET used_at = now()
       WHERE staff_id = $1 AND code_hash = $2 AND used_at IS NULL RETURNING staff_id`,
      [staffId, codeHash],
    );
    return row !== null;
  }
}
