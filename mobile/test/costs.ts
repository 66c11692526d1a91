// Counting the requests that the app makes, at once or after a wait.
export const SPREAD_MS = 3000;

export const load = (name) => jest.requireActual(`@app/${name}`);

/** The requests that something causes, those put off included. */
export async function costOf(app, cause) {
  await app.settled();
  await app.clearLogs();
  await cause();
  await app.settled();
  app.hurry(SPREAD_MS);
  await app.settled();
  const requests = await app.requests();
  expect(requests.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(
    5000
  );
  return requests.map(({ method, path }) => `${method} ${path}`);
}

/** As late as the random wait allows, so that only `hurry` ends it. */
export const waitingLongest = (play) => async (stage) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.999);
  await play(stage).finally(() => random.mockRestore());
};
