import axios from 'axios';
import { serverUrl } from './serverUrl';

/** A failed request: the server's refusal, or code `network` when no answer came. */
class ApiError extends Error {
  constructor({ message, ...refusal }, status) {
    super(message ?? refusal.code);
    Object.assign(this, refusal, { name: 'ApiError', status });
  }
}

let token = null;
let signOuts = 0;
export const getToken = () => token;
export const setToken = (next) => {
  token = next;
  if (!next) signOuts += 1;
};

const observers = { onReachable: () => {}, onUnauthorized: () => {} };
export const observeClient = (handlers) => Object.assign(observers, handlers);

/**
 * Paths are relative to /api, as in `(await client.get('/me')).data`. Rejects with ApiError. A
 * request never settles once its account has signed out.
 */
export const client = axios.create({ baseURL: `${serverUrl}/api`, timeout: 15_000 });

client.interceptors.request.use((request) => {
  if (token) {
    request.headers.Authorization = `Bearer ${token}`;
    request.signOutsBefore = signOuts;
  }
  return request;
});

// Whatever awaits such a request would go on with the next account's token, or fill its caches.
const outlivedItsSession = (request) => request?.signOutsBefore < signOuts;
const never = () => new Promise(() => {});

client.interceptors.response.use(
  (response) => {
    if (outlivedItsSession(response.config)) return never();
    observers.onReachable(true);
    return response;
  },
  (error) => {
    if (axios.isCancel(error)) throw error;
    if (outlivedItsSession(error.config)) return never();
    const { status, data } = error.response ?? {};
    // An answer without our error shape came from a proxy or a Wi-Fi portal.
    const refusal = data?.error?.code ? data.error : { code: 'network' };
    observers.onReachable(refusal.code !== 'network');
    // A late 401 for an earlier token must not end the session that replaced it.
    const sentCurrentToken = error.config?.headers.Authorization === `Bearer ${token}`;
    if (status === 401 && sentCurrentToken) observers.onUnauthorized(refusal.code);
    throw new ApiError(refusal, status);
  }
);
