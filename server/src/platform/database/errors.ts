import pg from 'pg';
import { OperatorError } from '../operator-error';

export class DatabaseUnavailableError extends OperatorError {
  constructor(cause: unknown) {
    // A refused connection to a name with several addresses has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database is unavailable: ${message || code}`, { cause });
  }
}

export class FolderInUseError extends OperatorError {
  constructor(folder: string) {
    super(
      `Another process is using ${folder}. The embedded database serves one process; ` +
        'set DATABASE_URL to run several.',
    );
  }
}

/** Whether the connection was lost or refused, so that the same request may work later. */
export const isUnavailable = (error: unknown): boolean => error instanceof DatabaseUnavailableError;

export const isDeadlock = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code === '40P01';
