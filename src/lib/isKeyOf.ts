export function isKeyOf<Table extends object>(
  table: Table,
  key: PropertyKey | null,
): key is keyof Table {
  return key !== null && Object.keys(table).includes(String(key));
}
