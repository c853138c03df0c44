// A browser sends no crash reports.

export function reportCrash(): void {}

export function startCrashReports(): void {}
