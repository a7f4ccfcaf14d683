import type { LocalTime } from '@catkin/core';
import type { ComponentType } from 'react';
import type { Repository } from '../db/repository';
import type { DeviceCapabilities } from '../device/device-capabilities';

export interface TimePickerProps {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** Everything outside the app that a service can reach. An entry point or a test supplies it. */
export interface AppDependencies extends DeviceCapabilities {
  repository: Repository;
  TimePicker: ComponentType<TimePickerProps>;
}
