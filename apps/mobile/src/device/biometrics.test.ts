import * as LocalAuthentication from 'expo-local-authentication';
import { expoBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: jest.requireActual('expo-local-authentication').AuthenticationType,
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT, IRIS } = LocalAuthentication.AuthenticationType;
const LABELS = { promptMessage: 'Unlock', cancelLabel: 'Use PIN' };

function mockSensors({ hasHardware = true, isEnrolled = true, types = [FINGERPRINT] }) {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);
}

test.each([
  ['no hardware', { hasHardware: false }, undefined],
  ['no enrolment', { isEnrolled: false }, undefined],
  ['a fingerprint sensor', { types: [FINGERPRINT] }, 'fingerprint'],
  ['face recognition', { types: [FACIAL_RECOGNITION] }, 'face'],
  ['an iris scanner', { types: [IRIS] }, 'other'],
  ['several sensors', { types: [FINGERPRINT, FACIAL_RECOGNITION] }, 'other'],
])('reports the enrolled type of a device with %s', async (_, sensors, expectedType) => {
  mockSensors(sensors);
  expect(await expoBiometrics.getEnrolledType()).toBe(expectedType);
});

test('a match resolves to true', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  expect(await expoBiometrics.authenticate(LABELS)).toBe(true);
});

test.each(['user_cancel', 'system_cancel', 'lockout', 'authentication_failed'])(
  'the error %s resolves to false',
  async (error) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await expoBiometrics.authenticate(LABELS)).toBe(false);
  },
);

test('a rejected prompt resolves to false', async () => {
  LocalAuthentication.authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  expect(await expoBiometrics.authenticate(LABELS)).toBe(false);
});

test('the prompt offers no device passcode', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  await expoBiometrics.authenticate(LABELS);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, fallbackLabel: '' }),
  );
});
