/** Runs jobs one at a time, in order. A failed job rejects for its caller and does not stop the next. */
export function createQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = Promise.allSettled([result]);
    return result;
  };
}
