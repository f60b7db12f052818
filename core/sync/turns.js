/** Returns a function that runs each piece of work after the one before it has ended. */
export function takingTurns() {
  let queue = Promise.resolve();
  return (work) => {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  };
}
