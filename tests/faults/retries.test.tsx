import { exhaustRetries, createErrorResponse, stallRequest } from './networkFaults';
import { radarServerMock } from '../mocks/radarServer';
import { launchApp } from '../support/app';

test.each([
  ['a refused listing', 'handleListing', () => createErrorResponse(403), [2000, 5000]],
  ['a refused frame', 'handleFrame', () => createErrorResponse(404), [2000, 5000]],
  ['a frame that times out at 15 s', 'handleFrame', stallRequest, [17_000, 20_000]],
])(
  '%s is retried twice, after 2 s and 5 s',
  async (_fault, handlerName, handleRequest, expectedIntervalsMs) => {
    const requestTimesMs = [];
    radarServerMock.setListing({ frameCount: 1 });
    radarServerMock[handlerName] = () => {
      requestTimesMs.push(Date.now());
      return handleRequest();
    };

    await launchApp();
    await exhaustRetries();

    const intervalsMs = requestTimesMs.slice(1).map((timeMs, index) => timeMs - requestTimesMs[index]);
    expect(intervalsMs).toEqual(expectedIntervalsMs);
  },
);
