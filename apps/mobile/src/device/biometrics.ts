import * as LocalAuthentication from 'expo-local-authentication';

export type BiometricType = 'face' | 'fingerprint';

export interface Biometrics {
  /** Resolves to `undefined` without enrolled hardware. */
  getEnrolledType(): Promise<BiometricType | undefined>;
  /** Resolves to `false` on failure or cancel. The device passcode is never offered. */
  authenticate(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export const expoBiometrics: Biometrics = {
  async getEnrolledType() {
    if (!(await LocalAuthentication.hasHardwareAsync()) || !(await LocalAuthentication.isEnrolledAsync())) return;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },
  async authenticate(labels) {
    const result = await LocalAuthentication.authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
