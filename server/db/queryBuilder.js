import { CamelCasePlugin, Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';

// The plugin renames by copying each query's whole tree, which costs more than compiling it.
// So it keeps to results, and the compiler renames as it writes.
class CamelCaseResults extends CamelCasePlugin {
  transformQuery({ node }) {
    return node;
  }
}
const names = new CamelCaseResults({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(names.snakeCase(name));
  }
}

class Dialect extends PostgresDialect {
  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}

/** Code says `startAt` where SQL says `start_at`. Keys inside JSON columns are left alone. */
export const queryBuilderOn = (pool) =>
  new Kysely({ dialect: new Dialect({ pool }), plugins: [names] });

/** Unlike `in`, it takes an empty list, and is one statement for lists of any length. */
export const isAnyOf = (column, values) => (eb) => eb(column, '=', eb.fn.any(eb.val(values)));
