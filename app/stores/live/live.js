import { client } from '../../api/client';
import { createLiveApi } from '../../api/live.js';
import { socket } from '../../api/socket';
import { onAppResume } from '../../device/appState';
import { serverNow } from '../clock';
import { meetupCopies } from '../meetups/meetupCopies';
import { openListCache, useAreaLists } from '../nearby/areaLists';
import { queryClient, refresher } from '../queryClient';
import { adoptServerConfig } from '../serverConfig';
import { onBackOnline, useConnection } from './connection';
import { createLiveData } from './sync/liveData.js';
import { watched } from './watched';

let live = null;

export const refreshAreaLists = () => live?.refreshLists();
export const loadMore = (areas) => live?.loadMore(areas.map(({ code }) => code));

/** Connects `sync/liveData.js` to the app's socket, storage and stores. */
export function startLive(accountId) {
  const mine = createLiveData({
    socket,
    api: createLiveApi(client, socket),
    queryClient,
    refresher,
    copies: meetupCopies,
    lists: useAreaLists,
    watched,
    cache: openListCache(accountId),
    now: serverNow,
    isOnline: () => useConnection.getState().online,
    onConfig: adoptServerConfig,
  });
  live = mine;
  const stops = [onBackOnline(mine.catchUp), onAppResume(mine.catchUp), mine.stop];
  return () => {
    stops.forEach((stop) => stop());
    meetupCopies.clear();
    live = null;
  };
}
