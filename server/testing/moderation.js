/** A moderator, who can also `undo(report)` and read a whole `queue(status)` or one `caseOf(report)`. */
export async function addModerator(server) {
  const moderator = await server.person({ role: 'moderator' });

  async function queue(status) {
    const cases = [];
    let cursor = '';
    do {
      const page = await moderator.get(`/api/moderation/reports?status=${status}${cursor}`);
      cases.push(...page.items);
      cursor = page.next && `&cursor=${page.next}`;
    } while (cursor);
    return cases;
  }

  return {
    ...moderator,
    queue,
    undo: (report) => moderator.post(`/api/moderation/reports/${report.id}/undo`),
    caseOf: async (report) =>
      (await queue('open')).find(({ reports }) => reports.some(({ id }) => id === report.id)),
  };
}
