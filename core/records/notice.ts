/** The short messages shown over any screen, and whether each is bad news. */
export const NOTICE_IS_ERROR = {
  copied: false,
  messageSaved: false,
  progressReset: false,
  copyFailed: true,
  writeFailed: true,
  readFailed: true,
  soundFailed: true,
  messageTooLong: true,
} as const;

export type NoticeKind = keyof typeof NOTICE_IS_ERROR;
