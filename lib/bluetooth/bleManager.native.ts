import { once } from 'es-toolkit/function';
import { PermissionsAndroid, Platform } from 'react-native';
import { type BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { GaugeError, type GaugeProblem, problemOf } from './transport';

const ANDROID_12 = 31;

const STATE_PROBLEMS: Partial<Record<State, GaugeProblem>> = {
  [State.Unsupported]: 'unsupportedPhone',
  [State.Unauthorized]: 'permissionRefused',
  [State.PoweredOff]: 'bluetoothOff',
};

const ERROR_PROBLEMS: Partial<Record<BleErrorCode, GaugeProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupportedPhone',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionRefused',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Built at first use, because building it is what makes iOS ask for permission. */
export const bleManager = once(() => new BleManager());

export function toGaugeError(error: unknown, otherwise: GaugeProblem): GaugeError {
  return new GaugeError(ERROR_PROBLEMS[(error as BleError).errorCode] ?? problemOf(error, otherwise));
}

async function askAndroid(apiLevel: number): Promise<void> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed = apiLevel >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.some((permission) => answers[permission] !== 'granted'))
    throw new GaugeError('permissionRefused');
}

/** Resolves once Bluetooth is allowed and on. */
export async function whenUsable(): Promise<void> {
  if (Platform.OS === 'android') await askAndroid(Platform.Version);
  await new Promise<void>((resolve, reject) => {
    const subscription = bleManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      const problem = STATE_PROBLEMS[state];
      if (problem) reject(new GaugeError(problem));
      else resolve();
    }, true);
  });
}
