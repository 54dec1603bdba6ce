import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { Text, TurboModuleRegistry } from 'react-native';
import { reportError, startCrashReports } from '../native/crash-reports';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const secrets = ['Where is my order?', 'Dana Fox', '+447700900123', 'eyJhbGciOi.token'];
const leaky = () =>
  Object.assign(new TypeError(`${secrets.join(' ')}\n    at Dana Fox (home:1:2)`, { cause: secrets }), {
    config: { headers: { Authorization: secrets[3] } },
  });

afterEach(() => jest.restoreAllMocks());

test('a build without Firebase reports nothing', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(null);
  startCrashReports();
  reportError(leaky());
  expect(recordError).not.toHaveBeenCalled();
});

test('no message text, name, number or token reaches a report, and a failed screen can be retried', () => {
  const crashlyticsHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  startCrashReports();
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });

  ErrorUtils.getGlobalHandler()(leaky(), true);
  ErrorUtils.getGlobalHandler()(secrets.join(), false);
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, leaky());

  let broken = true;
  function Fragile() {
    if (broken) throw leaky();
    return <Text>Inbox</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Inbox')).toBeTruthy();

  const reports = [
    crashlyticsHandler.mock.calls[0][0],
    ...jest.mocked(recordError).mock.calls.map((call) => call[1]),
  ];
  expect(reports.map(({ message }) => message)).toEqual(['TypeError', 'Error', 'TypeError', 'TypeError']);
  expect(reports[0].stack).toContain('at leaky');
  for (const secret of secrets)
    expect(inspect(reports, { depth: null, showHidden: true })).not.toContain(secret);
});
