export interface PhotoOwners {
  /** This school's staff may see it. */
  schoolId: string | null;
  /** Those on this child's list may see it, and the child. */
  studentId: string | null;
  /** The person pictured, who may see it, and with whose account it is erased. */
  userId: string | null;
}

export interface PhotoTables {
  photos: PhotoOwners & { id: string; sealedJpeg: Buffer; expiresAt: Date | null };
}
