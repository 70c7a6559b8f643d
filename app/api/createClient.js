import axios from 'axios';
import { ApiError, errorOfResponse } from './errors.js';

const isMalformed = ({ status, data, config }) =>
  !config.responseType && status !== 204 && typeof data === 'string';

/** The axios instance for a server, and its token. Plain Node can run it. */
export function createClient(serverUrl, options) {
  const client = axios.create({ baseURL: `${serverUrl}/api`, timeout: 15_000, ...options });
  const observers = { onAnswer() {}, onNoAnswer() {}, onUnauthorized() {} };
  const underWay = new Set();
  let token = null;

  function sign(request) {
    if (!token) return request;
    const controller = new AbortController();
    // Hermes has no AbortSignal.any.
    if (request.signal?.aborted) controller.abort();
    request.signal?.addEventListener('abort', () => controller.abort());
    request.signal = controller.signal;
    request.release = () => underWay.delete(controller);
    request.headers.Authorization = `Bearer ${token}`;
    underWay.add(controller);
    return request;
  }

  function hearResponse(response) {
    response.config.release?.();
    if (isMalformed(response)) throw new ApiError({ code: 'bad_reply' });
    observers.onAnswer();
    return response;
  }

  function hearFailure(failure) {
    const { config, response } = failure;
    config?.release?.();
    if (axios.isCancel(failure)) throw new ApiError({ code: 'aborted' });
    if (!response) {
      observers.onNoAnswer(config?.url);
      throw new ApiError({ code: 'network' });
    }
    const error = errorOfResponse(response);
    if (response.data?.error?.code) observers.onAnswer();
    // A late 401 for an earlier token must not end the session that replaced it.
    const sentCurrentToken = config.headers.Authorization === `Bearer ${token}`;
    if (error.status === 401 && sentCurrentToken) observers.onUnauthorized(error.code);
    throw error;
  }

  client.interceptors.request.use(sign, null, { synchronous: true });
  client.interceptors.response.use(hearResponse, hearFailure);

  return {
    client,
    getToken: () => token,
    /** Null aborts what is under way, which would otherwise go on as the next account. */
    setToken(next) {
      token = next;
      if (!next) underWay.forEach((controller) => controller.abort());
    },
    observeClient: (handlers) => Object.assign(observers, handlers),
  };
}
