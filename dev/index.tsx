import '@expo/metro-runtime';
import { AppRoot } from '@catkin/mobile/src/AppRoot';
import { NativeTimePicker } from '@catkin/mobile/src/components/select/NativeTimePicker';
import { createExpoRepository } from '@catkin/mobile/src/db/expo-repository';
import { expoCapabilities } from '@catkin/mobile/src/device/expo-capabilities';
import type { AppDependencies } from '@catkin/mobile/src/services/dependencies';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserDependencies } from './scenarios/browser-dependencies';

const dependencies: AppDependencies =
  Platform.OS === 'web'
    ? createBrowserDependencies(new URLSearchParams(window.location.search))
    : { ...expoCapabilities, TimePicker: NativeTimePicker, repository: createExpoRepository('catkin.db') };

function DevApp(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(DevApp);
