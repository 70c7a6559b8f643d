class Placeholder {
  constructor(position) {
    this.position = position;
  }
}

/**
 * For a frequent statement, since building one takes about as long as running it. `build(db, …values)`
 * is called once, with placeholders for the values, so it may only pass them on. The result takes the
 * same arguments, and resolves to the rows.
 */
export function compiledOnce(build) {
  let query;
  return async (db, ...values) => {
    query ??= build(db, ...values.map((_, position) => new Placeholder(position))).compile(db);
    const fill = (value) => (value instanceof Placeholder ? values[value.position] : value);
    return (await db.executeQuery({ ...query, parameters: query.parameters.map(fill) })).rows;
  };
}
