import { useLocalSearchParams, type Href } from 'expo-router';

type RouteParams = Record<string, string | undefined>;

// expo-router decodes a parameter more than once, which would change an id or a name that contains `%20`.
const escapeValue = (value: string): string => value.replaceAll('~', '~0').replaceAll('%', '~1');
const unescapeValue = (value: string): string => value.replaceAll('~1', '%').replaceAll('~0', '~');

function mapValues(params: object, transform: (value: string) => string): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => (typeof value === 'string' ? [[name, transform(value)]] : [])),
  );
}

/** Returns a link whose `params` reach `useRouteParams` unchanged, whatever text they hold. */
export function createHref(pathname: string, params: RouteParams = {}): Href {
  return { pathname, params: mapValues(params, escapeValue) };
}

export function useRouteParams<Params extends RouteParams>(): Partial<Params> {
  return mapValues(useLocalSearchParams(), unescapeValue) as Partial<Params>;
}
