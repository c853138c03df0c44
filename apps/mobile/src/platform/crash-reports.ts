import Constants from 'expo-constants';
import { anonymousError } from './anonymous-error';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, rejection: unknown) => void;
  }): void;
}

/** Present only in a build that has Firebase's config files. */
let recording: Promise<(error: Error) => void> | undefined;

/** For an error that nothing handled but that did not end the app. */
export function reportCrash(thrown: unknown): void {
  recording?.then((record) => record(anonymousError(thrown))).catch(() => undefined);
}

/** Whichever handler is installed passes on the message, so it is given none. Crashlytics's would end the app at any error. */
function guardGlobalHandler(): void {
  const handleFatal = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) =>
    isFatal ? handleFatal(anonymousError(thrown), true) : reportCrash(thrown),
  );
}

async function openCrashlytics(): Promise<(error: Error) => void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // This installs the library's own global handler, in front of the guard.
  const crashlytics = getCrashlytics();
  guardGlobalHandler();
  return (error) => recordError(crashlytics, error);
}

export function startCrashReports(): void {
  if (__DEV__ || !Constants.expoConfig?.extra?.reportsCrashes) return;
  guardGlobalHandler();
  recording = openCrashlytics();
  recording.catch(console.warn);
  // The library watches only the `promise` package, and Hermes has promises of its own.
  (globalThis as { HermesInternal?: Hermes | null }).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, rejection) => reportCrash(rejection),
  });
}
