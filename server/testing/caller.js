import assert from 'node:assert/strict';
import { io } from 'socket.io-client';

/**
 * Someone who calls a server. `request` resolves to `{ status, body }` whatever the outcome;
 * `get`, `post` and the rest resolve to the body, and fail the test on a refusal.
 */
export function createCaller(url, token) {
  async function request(method, path, body) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
      },
      body: isBytes ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  const succeed = (method) => async (path, body) => {
    const reply = await request(method, path, body);
    assert.ok(reply.status < 300, `${method} ${path}: ${JSON.stringify(reply)}`);
    return reply.body;
  };

  return {
    token,
    request,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    /** The code with which the request is refused, or undefined if it succeeds. */
    refusalOf: async (...call) => (await request(...call)).body.error?.code,
    connect: (options) => connectSocket(url, token, options),
  };
}

/** A connected socket. `heard` lists its events, and `hears(event, test)` waits for one. */
function connectSocket(url, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  socket.heard = [];
  socket.onAny((event, payload) => socket.heard.push({ event, payload }));
  socket.hears = (event, matches = () => true) =>
    eventually(
      () => socket.heard.find((one) => one.event === event && matches(one.payload)),
      `socket event ${event}`
    ).then(({ payload }) => payload);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Resolves to the first truthy result of `check`. */
export async function eventually(check, what = 'the condition', timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    assert.ok(Date.now() < deadline, `gave up waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}
