import type { AppDependencies } from '@catkin/mobile/src/services/dependencies';

const reject = (): Promise<never> => Promise.reject(new Error('Injected storage failure'));
const throwError = (): never => {
  throw new Error('Injected render failure');
};
const neverSettle = (): Promise<never> => new Promise(() => {});

/** Makes one kind of call fail or hang, to show the error and loading states. */
export function injectFault(dependencies: AppDependencies, fault: string | undefined): AppDependencies {
  const { repository, secureStore } = dependencies;
  switch (fault) {
    case undefined:
      return dependencies;
    case 'open':
      return { ...dependencies, repository: { ...repository, open: reject } };
    case 'read':
    case 'loading': {
      const read = fault === 'read' ? reject : neverSettle;
      return {
        ...dependencies,
        repository: { ...repository, listInRange: read, listLatest: read, search: read, get: read },
      };
    }
    case 'write':
      return {
        ...dependencies,
        repository: {
          ...repository,
          put: reject,
          delete: reject,
          applyChanges: reject,
          replaceAll: reject,
          updateSettings: reject,
          eraseAll: reject,
        },
      };
    case 'secure-store':
      return { ...dependencies, secureStore: { ...secureStore, get: reject } };
    case 'render':
      // A logging form creates its draft's id while it renders.
      return { ...dependencies, crypto: { ...dependencies.crypto, createUuid: throwError } };
    default:
      throw new Error(`Unknown fault "${fault}"; expected open, read, loading, write, secure-store or render`);
  }
}
