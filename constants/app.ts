import packageJson from '@/package.json';

export const APP_VERSION: string = packageJson.version;

export const BUREAU_NAME = 'Bureau of Meteorology';
export const BUREAU_COPYRIGHT_URL = 'https://www.bom.gov.au/copyright';
export const BUREAU_WARNINGS_URL = 'https://www.bom.gov.au/weather-and-climate/warnings-and-alerts';
export const GEONAMES_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';
