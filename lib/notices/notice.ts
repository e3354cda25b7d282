export type NoticeDestination = 'map' | 'overlays' | 'appSettings' | 'locationSettings';

export interface Notice {
  topic: 'sensors' | 'calibration' | 'offline' | 'radar' | 'location' | 'camera';
  message: string;
  action?: { label: string; destination: NoticeDestination };
  isDismissible?: boolean;
}

export const OPEN_APP_SETTINGS = { label: 'Open settings', destination: 'appSettings' } as const;
