import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { anonymousError } from './anonymous-error';

type Handler = (error: unknown, isFatal?: boolean) => void;

const firebase = vi.hoisted(() => ({
  extra: { reportsCrashes: true },
  fatal: [] as unknown[],
  recorded: [] as unknown[],
}));
vi.mock('expo-constants', () => ({ default: { expoConfig: { extra: firebase.extra } } }));
// Like the library, it installs a global handler that sends whatever it is given.
vi.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ErrorUtils.setGlobalHandler((error) => void firebase.fatal.push(error)),
  recordError: (_: unknown, error: Error) => void firebase.recorded.push(error),
}));

const SECRET = 'name@example.com weighs 71 kg';
const FRAMES = [
  '    at saveSet (address at /var/containers/Bundle/Application/1F2E/Multisport.app/main.jsbundle:1:2345)',
  '    at forEach (native)',
  '    at anonymous (address at index.android.bundle:1:99)',
];
const ANONYMOUS = {
  message: 'TypeError',
  stack:
    'TypeError: TypeError\n    at saveSet (main.jsbundle:1:2345)\n    at anonymous (index.android.bundle:1:99)',
};
const hermesError = (message: string): Error =>
  Object.assign(new TypeError(message, { cause: message }), {
    stack: [`TypeError: ${message}`, ...FRAMES].join('\n'),
  });

const nativeHandler: Handler = vi.fn();
let handler: Handler;
let onUnhandled: ((id: number, rejection: unknown) => void) | undefined;

beforeEach(() => {
  vi.resetModules();
  Object.assign(firebase, { fatal: [], recorded: [] });
  [handler, onUnhandled] = [nativeHandler, undefined];
  vi.stubGlobal('__DEV__', false);
  vi.stubGlobal('ErrorUtils', {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next: Handler) => (handler = next),
  });
  vi.stubGlobal('HermesInternal', {
    enablePromiseRejectionTracker: (options: { onUnhandled: typeof onUnhandled }) =>
      ({ onUnhandled } = options),
  });
});
afterEach(() => void vi.unstubAllGlobals());

it('keeps only the kind and the frames, whatever the message says', () => {
  const line = fc.oneof(fc.string(), fc.constantFrom(SECRET, '    at Secret (my.bundle:1:2)'));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const error = anonymousError(hermesError(lines.join('\n')));
      expect({ message: error.message, stack: error.stack, cause: error.cause }).toEqual(ANONYMOUS);
      expect(anonymousError(error).stack).toBe(ANONYMOUS.stack);
    }),
    { seed: 1 },
  );
  for (const thrown of [SECRET, undefined, Object.assign(new Error(), { name: SECRET, stack: SECRET })])
    expect(anonymousError(thrown).stack).toBe('Error: Error');
});

it('sends crashes, rejections and screen errors without their message, also before the library is up', async () => {
  firebase.extra.reportsCrashes = true;
  const { startCrashReports, reportCrash } = await import('./crash-reports');
  startCrashReports();
  handler(hermesError(SECRET), true);
  expect(nativeHandler).toHaveBeenLastCalledWith(expect.objectContaining(ANONYMOUS), true);

  reportCrash(hermesError(SECRET));
  onUnhandled?.(1, hermesError(SECRET));
  handler(hermesError(SECRET), false);
  await vi.waitFor(() => expect(firebase.recorded).toMatchObject([ANONYMOUS, ANONYMOUS, ANONYMOUS]));
  handler(hermesError(SECRET), true);
  expect(firebase.fatal).toMatchObject([ANONYMOUS]);
});

it('touches nothing in a build without Firebase', async () => {
  firebase.extra.reportsCrashes = false;
  const { startCrashReports, reportCrash } = await import('./crash-reports');
  startCrashReports();
  reportCrash(hermesError(SECRET));
  await vi.dynamicImportSettled();
  expect({ handler, onUnhandled, recorded: firebase.recorded }).toEqual({
    handler: nativeHandler,
    recorded: [],
  });
});
