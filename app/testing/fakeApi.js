import { AxiosError } from 'axios';
import { client } from '../api/client';
import { socket } from '../api/socket';

/** What a handler returns to refuse a request. */
export const refusal = (status, code, fields) => ({ status, error: { code, fields } });

/**
 * Answers the app's requests from `routes`, such as `{ 'GET /me': me, 'PUT /me/profile': fn }`. A
 * function gets `{ body, params }`. Any other request fails as if offline, and the socket dials
 * nowhere. Returns the requests.
 */
export function fakeApi(routes = {}) {
  const requests = [];
  socket.connect = () => socket;
  client.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params };
    requests.push(request);
    if (!(route in routes)) throw new AxiosError('No answer', AxiosError.ERR_NETWORK, config);

    const answer = routes[route];
    const data = typeof answer === 'function' ? await answer(request) : answer;
    if (!data?.error) return { status: 200, data, headers: {}, config };
    throw new AxiosError('Refused', undefined, config, null, { status: data.status, data });
  };
  return requests;
}
