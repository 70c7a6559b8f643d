/**
 * For a job's backlog. Calls `doBatch(item)` for each of `items` in turn, and again for as long as
 * it resolves to true, so an item that is large or that fails holds up no other. A failure is
 * thrown at the end: the job then counts as failed, and runs again soon.
 */
export async function inTurns(jobs, items, doBatch) {
  const queue = [...items];
  let failure;
  while (queue.length > 0 && jobs.mayGoOn()) {
    const item = queue.shift();
    try {
      if (await doBatch(item)) queue.push(item);
    } catch (error) {
      failure ??= error;
    }
  }
  if (failure) throw failure;
}
