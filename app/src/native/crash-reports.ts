import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { withoutContent } from '../lib/crash-report';

declare const HermesInternal:
  | { enablePromiseRejectionTracker(options: { allRejections: true; onUnhandled: OnUnhandled }): void }
  | undefined;
type OnUnhandled = (id: number, reason: unknown) => void;

let record: ((error: Error) => void) | undefined;

/** Records an error that the app survived. */
export function reportError(thrown: unknown): void {
  record?.(withoutContent(thrown));
}

/** Does nothing in a build without Firebase's config files, which has none of its native code. */
export function startCrashReports(): void {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // Required late, since it needs the native code.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);
  // Development builds report nothing, and their error screen should keep its messages.
  if (__DEV__) return;

  // Crashlytics has just installed a handler that sends messages whole, so ours goes in front of it.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, fatal) =>
    fatal ? report(withoutContent(thrown), fatal) : reportError(thrown),
  );
  // Its rejection handler watches a polyfill that Hermes does not use.
  if (typeof HermesInternal === 'undefined') return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
}
