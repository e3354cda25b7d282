import { startRadarServer } from './radarServer';

let server;

afterEach(() => server.close());

test('responds with 404 for a frame that it does not hold', async () => {
  server = await startRadarServer({ frames: [], getFramePng: jest.fn() });

  const response = await fetch(`${server.baseUrl}/radar/IDR663.T.202610191154.png`);

  expect(response.status).toBe(404);
});

test('sends no response before latencyMs has passed', async () => {
  server = await startRadarServer({ frames: [], getFramePng: jest.fn(), latencyMs: 300 });
  const startTimeMs = performance.now();

  await fetch(server.baseUrl);

  // A Node timer can fire slightly early.
  expect(performance.now() - startTimeMs).toBeGreaterThan(290);
});
