/** Identifies one radar image. */
export interface RadarFrame {
  productId: string;
  /** The scan time, in the UTC format of `Date.toISOString`, so string order is time order. */
  timestamp: string;
  isSample: boolean;
}

/** Each method makes one attempt, and rejects with an error that names the cause. */
export interface RadarSource {
  /** Returns the frames on offer, oldest first. The list is empty during a radar outage. */
  listFrames: (productId: string, signal?: AbortSignal) => Promise<RadarFrame[]>;
  /** Returns the response body. The caller validates it as a PNG. */
  fetchFrame: (frame: RadarFrame, signal?: AbortSignal) => Promise<Uint8Array>;
}
