import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarFrame } from '@/lib/source/radarSource';

import { buildListingPage } from './listingPage';

const LOOPBACK_ADDRESS = '127.0.0.1';

type ResponseHandler = (response: ServerResponse) => void;

interface RadarServerOptions {
  /** The frames to list and serve, of any products. Every other path is a 404. */
  frames: RadarFrame[];
  getFramePng: (frame: RadarFrame) => Uint8Array;
  /** The delay before each response. */
  latencyMs?: number;
}

interface RadarServer {
  baseUrl: string;
  /** In order of arrival. */
  requests: IncomingMessage[];
  setListingHandler: (productId: string, handler: ResponseHandler) => void;
  setFrameHandler: (frame: RadarFrame, handler: ResponseHandler) => void;
  /** Also closes stalled connections. */
  close: () => Promise<void>;
}

/** Starts a mock of the Bureau's service on a free loopback port. */
export async function startRadarServer({
  frames,
  getFramePng,
  latencyMs = 0,
}: RadarServerOptions): Promise<RadarServer> {
  const requests: IncomingMessage[] = [];
  const handlersByPath = new Map<string, ResponseHandler>();

  function setListingHandler(productId: string, handler: ResponseHandler): void {
    handlersByPath.set(`/products/${productId}.loop.shtml`, handler);
  }

  function setFrameHandler(frame: RadarFrame, handler: ResponseHandler): void {
    handlersByPath.set(`/radar/${getFrameFileName(frame)}`, handler);
  }

  for (const productId of new Set(frames.map((frame) => frame.productId))) {
    const page = buildListingPage(frames.filter((frame) => frame.productId === productId));
    setListingHandler(productId, (response) => response.setHeader('Content-Type', 'text/html').end(page));
  }
  for (const frame of frames) {
    const png = getFramePng(frame);
    setFrameHandler(frame, (response) => response.setHeader('Content-Type', 'image/png').end(png));
  }

  const server = createServer(async (request, response) => {
    requests.push(request);
    await sleep(latencyMs);
    const handler = handlersByPath.get(request.url ?? '');
    if (handler) handler(response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    baseUrl: `http://${LOOPBACK_ADDRESS}:${port}`,
    requests,
    setListingHandler,
    setFrameHandler,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
