import * as LocalAuthentication from 'expo-local-authentication';

/** `other` is an iris scanner, or one of several sensors: Android does not report which of them is enrolled. */
export type BiometricType = 'face' | 'fingerprint' | 'other';

export interface BiometricPromptLabels {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to `undefined` without enrolled hardware. */
  getEnrolledType(): Promise<BiometricType | undefined>;
  /** Resolves to `false` on failure, cancel or error. The device passcode is never offered. */
  authenticate(labels: BiometricPromptLabels): Promise<boolean>;
}

const { FACIAL_RECOGNITION, FINGERPRINT, IRIS } = LocalAuthentication.AuthenticationType;
const BIOMETRIC_TYPES = { [FACIAL_RECOGNITION]: 'face', [FINGERPRINT]: 'fingerprint', [IRIS]: 'other' } as const;

export const expoBiometrics: Biometrics = {
  async getEnrolledType() {
    if (!(await LocalAuthentication.hasHardwareAsync()) || !(await LocalAuthentication.isEnrolledAsync())) return;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.length === 1 ? BIOMETRIC_TYPES[types[0]] : 'other';
  },
  // An empty fallbackLabel hides the passcode button on iOS. Android rejects when it has no foreground activity.
  authenticate: (labels) =>
    LocalAuthentication.authenticateAsync({ ...labels, disableDeviceFallback: true, fallbackLabel: '' }).then(
      ({ success }) => success,
      () => false,
    ),
};
