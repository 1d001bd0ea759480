/**
 * On a full disk SQLite rolls back by itself, and withTransactionAsync then reports its own failed
 * ROLLBACK in place of the cause. This keeps the cause.
 */
export async function inTransaction(db, work) {
  await db.execAsync("BEGIN IMMEDIATE");
  try {
    await work();
    await db.execAsync("COMMIT");
  } catch (error) {
    await Promise.allSettled([db.execAsync("ROLLBACK")]);
    throw error;
  }
}
