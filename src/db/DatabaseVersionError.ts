/** The database was written by a later release, and is left untouched. */
export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'DatabaseVersionError';
  }
}
