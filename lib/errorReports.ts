import { Platform } from 'react-native';

import type { RequestBody } from '@/lib/api/types';

const MAX_REPORT_COUNT = 5;
// E-mail addresses, Hangul (nicknames, addresses, messages), tokens and ids, and numbers.
const PERSONAL_DATA_PATTERN = /\S+@\S+|[ㄱ-ㅣ가-힣]+|[\w.-]{20,}|\d[\d -]{2,}\d/g;

type ErrorReport = RequestBody<'POST /client-errors'>;

function buildErrorReport(error: unknown, appVersion: string, isFatal: boolean): ErrorReport {
  const { name, message, stack } = error instanceof Error ? error : new Error(String(error));
  return {
    name,
    message: message.replace(PERSONAL_DATA_PATTERN, '[redacted]'),
    // A stack starts with the unredacted message; only its frames are sent.
    stack: stack?.match(/^\s+at .*$/gm)?.join('\n'),
    isFatal,
    appVersion,
    platform: Platform.OS,
    osVersion: String(Platform.Version),
  };
}

/** Returns a function that sends each distinct error once, and a few per run of the app at most. */
export function createErrorReporter(
  sendReport: (report: ErrorReport) => Promise<unknown>,
  appVersion: string,
) {
  const sentMessages = new Set<string>();
  return function reportError(error: unknown, isFatal = false): void {
    const report = buildErrorReport(error, appVersion, isFatal);
    if (sentMessages.has(report.message) || sentMessages.size >= MAX_REPORT_COUNT) return;
    sentMessages.add(report.message);
    // A failed report must not raise another error.
    sendReport(report).catch(() => null);
  };
}
