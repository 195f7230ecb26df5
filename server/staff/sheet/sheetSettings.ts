/** What the command line says about a sheet. Whatever it leaves out stays as it was published. */
export interface SheetSettings {
  free?: boolean;
  bank?: boolean;
  /** The id of the simulation that the sheet's questions make up. */
  simulation?: string;
  title?: string;
  password?: string;
  minutes?: number;
  /** ISO 8601. */
  at?: string;
  instructions?: string;
}
