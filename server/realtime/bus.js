import { EventEmitter } from 'node:events';

/** Messages between nodes. This node hears its own at once; payloads must survive JSON. */
export function createBus(io, hasOtherNodes) {
  const local = new EventEmitter();
  io.on('bus', (topic, payload) => local.emit(topic, payload));
  return {
    subscribe: (topic, listener) => local.on(topic, listener),
    publishLocally: (topic, payload) => local.emit(topic, payload),
    publish(topic, payload) {
      local.emit(topic, payload);
      if (hasOtherNodes) io.serverSideEmit('bus', topic, payload);
    },
  };
}
