import { client } from '../../api/client';
import { createLiveApi } from '../../api/live.js';
import { socket } from '../../api/socket';
import { accountStorage } from '../../caching/storage';
import { onAppResume } from '../../device/appState';
import { startChat } from '../chat/chat';
import { serverNow } from '../clock';
import { meetupCopies } from '../meetups/meetupCopies';
import { openListCache, useAreaLists } from '../nearby/areaLists';
import { registerDevice } from '../notifications/device';
import { addToInbox, resetInbox } from '../notifications/inbox';
import { queryClient, refresher } from '../queryClient';
import { adoptServerConfig } from '../serverConfig';
import { endSession } from '../session/signIn';
import { connection, onBackOnline, redial } from './connection';
import { createLiveData } from './sync/liveData.js';
import { watched } from './watched';

let live = null;

export const refreshAreaLists = () => live?.refreshLists();
export const loadMore = (areas) => live?.loadMore(areas.map(({ code }) => code));

/** Connects `sync/liveData.js` and the chat to the app's socket, storage and stores. */
export function startLive(accountId) {
  const shared = { socket, storage: accountStorage(accountId), now: serverNow };
  const chat = startChat(accountId, { ...shared, http: client, onStalled: redial });
  live = createLiveData({
    ...shared,
    api: createLiveApi(client, socket),
    connection,
    chat: chat.sync,
    inbox: { hear: addToInbox, reset: resetInbox },
    queryClient,
    refresher,
    copies: meetupCopies,
    lists: useAreaLists,
    watched,
    cache: openListCache(accountId),
    registerDevice,
    onConfig: adoptServerConfig,
    onSessionEnded: endSession,
  });
  const stops = [onBackOnline(live.resume), onAppResume(live.resume), live.stop, chat.stop];
  return () => {
    stops.forEach((stop) => stop());
    meetupCopies.clear();
    live = null;
  };
}
