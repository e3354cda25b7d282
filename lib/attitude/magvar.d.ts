declare module 'magvar' {
  /** Returns the magnetic declination in degrees; east is positive. */
  export function magvar(latitudeDeg: number, longitudeDeg: number, altitudeKm: number, date: Date): number;
}
