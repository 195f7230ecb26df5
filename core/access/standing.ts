/** A user's place at the school. Times here are milliseconds since the epoch. */
export interface Standing {
  enrolled: boolean;
  /** Null unless the user was enrolled and no longer is. */
  enrolmentEndedAt: number | null;
}

/** An enrolment counts only from when its address is confirmed. */
export function standingOf(
  enrolment: { endedAt: number | null } | undefined,
  emailConfirmedAt: number | null,
): Standing {
  if (
    !enrolment ||
    emailConfirmedAt === null ||
    emailConfirmedAt > (enrolment.endedAt ?? Infinity)
  ) {
    return { enrolled: false, enrolmentEndedAt: null };
  }
  return {
    enrolled: enrolment.endedAt === null,
    enrolmentEndedAt: enrolment.endedAt,
  };
}

/** Whether the user has an enrolment that had not ended by `time`. */
export function isEnrolledThrough(standing: Standing, time: number): boolean {
  return standing.enrolled || time <= (standing.enrolmentEndedAt ?? -Infinity);
}
