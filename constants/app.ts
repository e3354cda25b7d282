import packageJson from '@/package.json';

export const APP_VERSION: string = packageJson.version;

export const BUREAU_NAME = 'Bureau of Meteorology';
export const BUREAU_COPYRIGHT_URL = 'https://www.bom.gov.au/copyright';
