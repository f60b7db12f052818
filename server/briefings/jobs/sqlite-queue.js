const nothingToDo = async () => {};

/** With SQLite the briefings are their own queue: a job is a working one that has no owner. */
export function createSqliteQueue({ attempts }) {
  async function waitingIds(trx, comparison) {
    const briefings = await trx
      .selectFrom('briefings')
      .select('id')
      .where('phase', '=', 'working')
      .where('owner', 'is', null)
      .where('attempts', comparison, attempts)
      .orderBy('created_at')
      .execute();
    return briefings.map(({ id }) => id);
  }

  return {
    take: async (trx) => (await waitingIds(trx, '<'))[0],
    takeFailed: (trx) => waitingIds(trx, '>='),
    fail: (trx, id) =>
      trx
        .updateTable('briefings')
        .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
        .where('id', '=', id)
        .execute(),
    add: nothingToDo,
    complete: nothingToDo,
    cancel: nothingToDo,
    remove: nothingToDo,
    close: nothingToDo,
  };
}
