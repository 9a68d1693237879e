// Runs work in one transaction, and announces what it published only after the commit.
export async function transact(context, work) {
  const { database, bus } = context.server;
  let messages;
  const result = await database.write((db) => {
    // A transaction that lost a deadlock is run again from the start.
    messages = [];
    // A spread that adds fields is many times slower.
    return work(Object.assign({}, context, { db, publish: (message) => messages.push(message) }));
  });
  await bus.publish(...messages);
  return result;
}
