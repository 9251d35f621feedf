type ArchiveErrorCode =
  | 'notAnExport'
  | 'multipleExports'
  | 'damaged'
  | 'newerFormat'
  | 'unsafePath'
  | 'unsupportedEncoding'
  | 'tooLarge';

/** An archive, or one of its files, is refused. `code` selects the message that the user sees. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
