/** Timers by name. Setting a name again replaces its timer, and none runs after `stop()`. */
export function createTimers() {
  const handles = new Map();
  let isStopped = false;

  function clear(name) {
    clearTimeout(handles.get(name));
    handles.delete(name);
  }

  function set(name, ms, callback) {
    clear(name);
    if (isStopped) return;
    const fire = () => {
      handles.delete(name);
      callback();
    };
    handles.set(name, setTimeout(fire, Math.max(0, ms)));
  }

  return {
    set,
    clear,
    stop() {
      isStopped = true;
      [...handles.keys()].forEach(clear);
    },
  };
}
