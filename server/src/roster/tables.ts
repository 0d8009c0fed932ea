export interface RosterTables {
  /** Lets a later import know a student whose name or number was since corrected by hand. */
  importedRows: { studentId: string; schoolId: string; fingerprint: string };
}
