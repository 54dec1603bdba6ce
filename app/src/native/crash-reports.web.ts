// Crashlytics has no browser version, so errors stay in the browser's console.

export const reportError: (thrown: unknown) => void = () => undefined;

export const startCrashReports = (): void => undefined;
