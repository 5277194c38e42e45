import type {Queryable} from '../../database';

// Joining text and parsing it once for each vehicle takes half the time of jsonb_agg.
const LINE_AS_JSON = `
  '{"year":' || year || ',"concept":' || to_json(concept) || ',"amountCents":' || amount_cents || '}'`;

// The file is sorted once, and both groupings keep that order: newest year first, lines as they were filed.
const YEARS = `
  SELECT serial, min(plate) AS plate, max(plate) AS other_plate, min(description) AS description,
    sum(amount_cents) AS cents, count(concept) > count(DISTINCT concept) AS repeats_concept,
    string_agg(${LINE_AS_JSON}, ',') AS lines
  FROM (SELECT * FROM file_rows ORDER BY serial, year DESC, line) AS sorted
  GROUP BY serial, year
  ORDER BY serial, year DESC`;

const VEHICLES = `
  SELECT serial, min(plate) AS plate, min(description) AS description,
    concat('[', string_agg(lines, ',') FILTER (WHERE cents > 0), ']')::jsonb AS lines,
    min(plate) <> max(other_plate) OR bool_or(repeats_concept OR cents < 0) AS is_suspect
  FROM (${YEARS}) AS years
  GROUP BY serial`;

/**
 * Makes the table `file_vehicles`: one row for each vehicle, without the years that sum to zero.
 * Only the rows of a vehicle that `is_suspect` can contradict each other.
 */
export async function groupVehicles(connection: Queryable): Promise<void> {
  await connection.query(`CREATE TEMP TABLE file_vehicles AS ${VEHICLES}`);
  await connection.query('ANALYZE file_vehicles (serial, plate, is_suspect)');
}
