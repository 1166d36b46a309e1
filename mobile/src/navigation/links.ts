import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

/** Without its last slash, Home lies outside the service worker's scope and would not open offline. */
const inScope = (path: string): string => path.replace(/^\/app(?=$|\?)/, '/app/');

export function linksFor(addresses: [name: string, path: string][]): LinkingOptions<ParamListBase> {
  // Sign-in answers to any address and keeps it, so that a link still opens after signing in.
  const screens = Object.fromEntries(
    addresses.map(([name, path]) => [name, { path, alias: name === 'SignIn' ? ['*'] : [] }]),
  );
  return {
    prefixes: ['fleettracking://'],
    config: { path: 'app', initialRouteName: addresses[0]?.[0], screens },
    getPathFromState: (state, config) => inScope(getPathFromState(state, config)),
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      const route = state && findFocusedRoute(state);
      // The screen that opens first keeps the path that it was found by, and shows that one.
      if (route?.path !== undefined) Object.assign(route, { path: inScope(route.path) });
      return state;
    },
  };
}
