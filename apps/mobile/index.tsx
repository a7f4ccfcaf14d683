import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from './src/AppRoot';
import { NativeTimePicker } from './src/components/select/NativeTimePicker';
import { createExpoRepository } from './src/db/expo-repository';
import { expoCapabilities } from './src/device/expo-capabilities';

const dependencies = {
  ...expoCapabilities,
  TimePicker: NativeTimePicker,
  repository: createExpoRepository('catkin.db'),
};

function App(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(App);
