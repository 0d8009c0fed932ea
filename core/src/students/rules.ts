export const WAYS_HOME = ['guardian', 'bus', 'alone'] as const;
export type WayHome = (typeof WAYS_HOME)[number];

export const FACE_STATUSES = ['none', 'pending', 'enrolled'] as const;
export type FaceStatus = (typeof FACE_STATUSES)[number];

export interface TimeAtSchool {
  admittedOn: string;
  /** The first day on which the student is no longer at the school. */
  withdrawnOn: string | null;
}

export const hasLeft = ({ withdrawnOn }: Pick<TimeAtSchool, 'withdrawnOn'>, day: string): boolean =>
  withdrawnOn !== null && withdrawnOn <= day;

export const isOnRoll = (student: TimeAtSchool, day: string): boolean =>
  student.admittedOn <= day && !hasLeft(student, day);
