const idsOf = (entries) => new Set([...entries].map(({ clientId }) => clientId));

/**
 * Backs the database up. The function that this resolves to restores it, and takes out of each
 * phone's record what the restore may rightly have lost: all that was not stored by the backup.
 */
export async function backUp(server, phones) {
  const records = phones.map((phone) => {
    const waitingIds = idsOf(phone.waiting());
    const storedIds = new Set([...phone.taps.keys()].filter((id) => !waitingIds.has(id)));
    return { phone, storedIds, acks: [...phone.acks], heard: [...phone.heard] };
  });
  const backup = await server.backUp();

  return async function restore() {
    await server.restore(backup);
    for (const { phone, storedIds, acks, heard } of records) {
      Object.assign(phone, { acks, heard });
      phone.taps.forEach((tap, id) => (tap.abandoned ||= !storedIds.has(id)));
    }
  };
}
