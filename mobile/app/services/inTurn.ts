/** Gives a function that runs the jobs handed to it one after another. */
export function inTurn(): <Result>(
  job: () => Promise<Result>
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
