// Single values about this installation, such as its secret and its boundary edition.
// Their table is named `facts`.

export async function readInstallationValue(db, name) {
  const row = await db
    .selectFrom('facts')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export const writeInstallationValue = (db, name, value) =>
  db
    .insertInto('facts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();

/** Stores `value` unless another node got there first, and returns whichever is stored. */
export async function keepFirstInstallationValue(db, name, value) {
  await db
    .insertInto('facts')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readInstallationValue(db, name);
}
