import type { Repository } from '../db/repository';
import type { DeviceCapabilities } from '../device/device-capabilities';

/** Everything outside the app that a service can reach. An entry point or a test supplies it. */
export interface AppDependencies extends DeviceCapabilities {
  repository: Repository;
}
