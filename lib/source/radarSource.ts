/** Identifies one radar image. */
export interface RadarFrame {
  productId: string;
  /** The scan time, in the UTC format of `Date.toISOString`, so string order is time order. */
  timestamp: string;
  isSample: boolean;
}

export interface FrameListing {
  /** Oldest first. Empty during a radar outage. */
  frames: RadarFrame[];
  /** The response's `Date` header, or null without one. */
  serverTimeMs: number | null;
}

/** Each method makes one attempt. `getFailureCause` classifies the error that it rejects with. */
export interface RadarSource {
  listFrames: (productId: string, signal?: AbortSignal) => Promise<FrameListing>;
  /** Returns the response body. The caller validates it as a PNG. */
  fetchFrame: (frame: RadarFrame, signal?: AbortSignal) => Promise<Uint8Array>;
}
