export type TrackingStatus = 'tracking' | 'unstable' | 'lost';

/** Four bytes per pixel, in rows from the top. */
export type RgbaFrame = { width: number; height: number; data: Uint8Array };
