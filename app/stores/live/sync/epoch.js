/**
 * The server's epoch changes when its database is restored or copied. Versions and sequence numbers
 * are then given out again, so nothing that the phone cached can be compared with the server's.
 * The function that this returns takes the present epoch, and awaits `dropCaches` if it is new.
 */
export function createEpochCheck(storage, dropCaches) {
  let known = storage.get('epoch').catch(() => null);

  return async (epoch = null) => {
    const reading = known;
    known = epoch;
    const before = await reading;
    if (before === epoch) return;
    if (before !== null) await dropCaches();
    // Last, so that an app that is killed in between drops them at its next launch.
    await storage.set('epoch', epoch).catch(() => {});
  };
}
