import type {NewTurn, Turn} from '@al-corriente/contract';
import {turnMoves, type TurnMove} from '@al-corriente/contract/turnRules';
import {inTransaction, onlyRow} from '../database';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';

const TURN_COLUMNS = `
  id, centre_id AS "centreId", number, service_type AS "serviceType", name, state,
  created_at AS "createdAt", called_at AS "calledAt"`;

export async function listTodaysTurns(
  {db, clock}: Services,
  centreId: string,
): Promise<Turn[]> {
  const {rows} = await db.query<Turn>(
    `SELECT ${TURN_COLUMNS} FROM turns WHERE centre_id = $1 AND day = $2 ORDER BY number`,
    [centreId, clock.today()],
  );
  return rows;
}

export function issueTurn(
  {db, clock}: Services,
  centreId: string,
  turn: NewTurn,
): Promise<Turn> {
  return inTransaction(db, async tx => {
    // Clerks who ask at once wait here, so that no number is skipped or given twice.
    await tx.query('SELECT FROM centres WHERE id = $1 FOR NO KEY UPDATE', [
      centreId,
    ]);
    return onlyRow(
      await tx.query<Turn>(
        `INSERT INTO turns (centre_id, day, number, service_type, name, created_at)
         SELECT $1, $2, coalesce(max(number), 0) + 1, $3, $4, $5
         FROM turns WHERE centre_id = $1 AND day = $2
         RETURNING ${TURN_COLUMNS}`,
        [
          centreId,
          clock.today(),
          turn.serviceType,
          turn.name || null,
          clock.now(),
        ],
      ),
    );
  });
}

export async function moveTurn(
  {db, clock}: Services,
  centreId: string,
  id: string,
  move: TurnMove,
): Promise<Turn> {
  const {from, to} = turnMoves[move];
  const moved = await db.query<Turn>(
    `UPDATE turns SET state = $4, called_at = coalesce($5, called_at)
     WHERE id = $1 AND centre_id = $2 AND state = ANY($3)
     RETURNING ${TURN_COLUMNS}`,
    [id, centreId, from, to, to === 'CALLED' ? clock.now() : null],
  );
  if (moved.rows[0]) {
    return moved.rows[0];
  }
  const {rows} = await db.query<Pick<Turn, 'state'>>(
    'SELECT state FROM turns WHERE id = $1 AND centre_id = $2',
    [id, centreId],
  );
  throw rows[0]
    ? new ApiError(
        'ILLEGAL_TURN_MOVE',
        `Cannot ${move} a turn that is ${rows[0].state}.`,
      )
    : new ApiError('TURN_NOT_FOUND', 'This centre has no such turn.');
}
