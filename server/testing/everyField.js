import { randomUUID } from 'node:crypto';
import * as z from 'zod';

/** What makes `normalize()` slow: combining marks that it must sort. */
export const pileOfMarks = (units) => `a${'\u0301'.repeat(units / 2)}${'\u0323'.repeat(units / 2)}`;

/** The path of each value that a JSON schema describes, however deep. */
function pathsIn(schema = {}) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap(pathsIn);
  const inner = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  if (inner.length === 0) return [[]];
  return inner.flatMap(([key, part]) => pathsIn(part).map((path) => [key, ...path]));
}

const nested = (path, value) =>
  path.reduceRight((inside, key) => (key === 0 ? [inside] : { [key]: inside }), value);

/**
 * Every input of every route and socket event, as `{ name, send(text) }`. `send` puts the text
 * there, and resolves to the refusal. `caller` must be allowed to call them all.
 */
export async function everyField(server, caller) {
  const socket = await caller.connect();
  const fields = [];
  const add = (name, send) => fields.push({ name, send: async (text) => (await send(text)).error });

  for (const [pattern, methods] of Object.entries(server.http.swagger().paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(methods)) {
      const call = async ({ query, payload }) => {
        const path = pattern.replace(/\{\w+\}/g, randomUUID());
        const headers = { authorization: `Bearer ${caller.token}` };
        return (await server.http.inject({ method, path, headers, query, payload })).json();
      };
      for (const { name } of parameters.filter((one) => one.in === 'query')) {
        // Node refuses a request whose head is over 16 KB.
        add(`${method} ${pattern} ?${name}`, (text) =>
          call({ query: { [name]: text.slice(0, 16_000 / 6) } })
        );
      }
      const body = requestBody?.content['application/json']?.schema;
      for (const path of pathsIn(body).filter((one) => one.length > 0)) {
        add(`${method} ${pattern} ${path}`, (text) => call({ payload: nested(path, text) }));
      }
    }
  }
  for (const [event, { schema }] of server.services.realtime.events) {
    for (const path of pathsIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))) {
      add(`socket ${event} ${path}`, (text) => socket.emitWithAck(event, nested(path, text)));
    }
  }
  return fields;
}
