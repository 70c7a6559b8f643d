// An upload may be slow. The outbox gives it up when it stops moving.
const UPLOAD = { headers: { 'Content-Type': 'image/jpeg' }, timeout: 0 };

const messagePath = (meetupId, messageId) => `/meetups/${meetupId}/messages/${messageId}`;
const proposalPath = (meetupId, messageId) => `/meetups/${meetupId}/proposals/${messageId}`;

export const photoPathOf = ({ meetupId, id }) => `/api${messagePath(meetupId, id)}/photo`;

/** The chat's requests, on an axios instance. Plain Node can run it. */
export function createChatApi(http) {
  const call = async (method, ...request) => (await http[method](...request)).data;

  return {
    fetchChats: (cursor) => call('get', '/chats', { params: { cursor } }),
    fetchChat: (meetupId) => call('get', `/chats/${meetupId}`),
    fetchMessages: (meetupId, params) => call('get', `/meetups/${meetupId}/messages`, { params }),
    fetchQuotes: (meetupId, ids) =>
      call('get', `/meetups/${meetupId}/quotes`, { params: { ids: ids.join(',') } }),

    setMuted: (meetupId, muted) => call('patch', `/chats/${meetupId}`, { muted }),
    setArrival: (meetupId, arrival) => call('put', `/chats/${meetupId}/arrival`, { arrival }),
    setNote: (meetupId, note, sourceId) =>
      sourceId
        ? call('put', `${messagePath(meetupId, sourceId)}/note`, { note })
        : call('patch', `/meetups/${meetupId}`, { note }),

    /** `options` are axios's `signal` and `onUploadProgress`. */
    sendPhoto: ({ meetupId, clientId, replyToId }, bytes, options) =>
      call('post', `/meetups/${meetupId}/photos`, bytes, {
        ...UPLOAD,
        ...options,
        params: { clientId, replyToId: replyToId ?? undefined },
      }),
    react: (meetupId, messageId, emoji) =>
      call('put', `${messagePath(meetupId, messageId)}/reaction`, { emoji }),
    takeBack: (meetupId, messageId) => call('delete', messagePath(meetupId, messageId)),

    propose: (meetupId, proposal) => call('post', `/meetups/${meetupId}/proposals`, proposal),
    vote: (meetupId, messageId, vote) =>
      call('put', `${proposalPath(meetupId, messageId)}/vote`, { vote }),
    /** `action` is `confirm`, `decline` or `withdraw`. */
    endProposal: (meetupId, messageId, action) =>
      call('post', `${proposalPath(meetupId, messageId)}/${action}`),
  };
}
