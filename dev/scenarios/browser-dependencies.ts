import { createExpoRepository } from '@catkin/mobile/src/db/expo-repository';
import type { AppDependencies } from '@catkin/mobile/src/services/dependencies';
import { createBrowserCapabilities } from '../adapters/browser-capabilities';
import { injectFault } from './faults';
import { SCENARIOS } from './scenarios';

/** Builds the preview's dependencies from the `scenario` and `fault` parameters of its address. */
export function createBrowserDependencies(parameters: URLSearchParams): AppDependencies {
  const scenarioName = parameters.get('scenario');
  const namespace = scenarioName ?? 'catkin';
  const dependencies = { ...createBrowserCapabilities(namespace), repository: createExpoRepository(`${namespace}.db`) };
  if (scenarioName === null) return dependencies;

  const scenario = SCENARIOS.get(scenarioName);
  if (!scenario)
    throw new Error(`Unknown scenario "${scenarioName}"; expected one of ${[...SCENARIOS.keys()].join(', ')}`);

  let seeding: Promise<void> | undefined;
  const open = (): Promise<void> =>
    (seeding ??= dependencies.repository.open().then(() => scenario.seed(dependencies)));
  const seededDependencies = { ...dependencies, repository: { ...dependencies.repository, open } };
  return injectFault(seededDependencies, parameters.get('fault') ?? scenario.fault);
}
