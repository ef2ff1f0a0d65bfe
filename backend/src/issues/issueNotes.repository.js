import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

export const NOTE_COLUMNS = `
  id, issue_id AS "issueId", author_id AS "authorId",
  (SELECT name FROM staff WHERE id = author_id) AS "authorName", text, created_at AS "createdAt"`;

@Injectable()
@Dependencies(Database)
export class IssueNotesRepository {
  constructor(database) {
    this.database = database;
  }

  findNote(id) {
    return this.database.queryRow(
      `SELECT ${NOTE_COLUMNS} FROM issue_notes WHERE id = $1`,
      [id],
    );
  }

  async insertNote(transaction, { id, issueId, authorId, text }) {
    await transaction.queryRows(
      'INSERT INTO issue_notes (id, issue_id, author_id, text) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
      [id, issueId, authorId, text],
    );
  }
}
