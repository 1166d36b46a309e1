import { cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import type { Person } from '../../../testing/person.ts';
import type { openDepot } from './depot';
import { launchForScreens } from './launch';
import './native-views';
import { Phone } from './phone';

// The app's updates come from a real server, at their own pace.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
configure({ asyncUtilTimeout: 60_000 });

// The gesture library's helpers would load the main entry, which turns that back on.
jest.mock('@testing-library/react-native', () => require('@testing-library/react-native/pure'));
jest.mocked(Linking.openURL).mockResolvedValue(true);

export const button = (name: string | RegExp) => screen.findByRole('button', { name, disabled: false, busy: false });
export const tap = async (name: string | RegExp) => fireEvent.press(await button(name));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A browser only warns of text outside a Text. A phone crashes. */
function strayTextIn(node: any): string[] {
  const children = Array.isArray(node) ? node : node.type === 'Text' ? [] : (node.children ?? []);
  return children.flatMap((child) => (typeof child === 'string' ? [child] : strayTextIn(child)));
}

export async function see(text: string | RegExp) {
  await screen.findAllByText(text);
  expect(strayTextIn(screen.toJSON())).toEqual([]);
}

export function openLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url: `fleettracking://app/${path}` });
}

/** The whole app on one phone, which each test signs in to on the real screen. Any complaint of React's fails it. */
export function openApp(depot: ReturnType<typeof openDepot>) {
  const complaints = jest.spyOn(console, 'error');
  const app = {
    phone: null as unknown as Phone,

    async signIn({ email, password }: Person) {
      const { FleetApp } = require('../../src/navigation/FleetApp');
      render(<FleetApp />);
      await type('Server address', depot.server.url);
      await type('E-mail', email);
      await type('Password', password);
      await tap('Sign in');
      await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
    },
  };

  beforeAll(() => {
    app.phone = new Phone(depot.server, launchForScreens);
    require('../../src/navigation/FleetApp');
    // The cache's five-minute timers would keep Jest from ending.
    const { queries, mutations } = require('../../src/features/data').serverCache.getDefaultOptions();
    queries.gcTime = mutations.gcTime = Infinity;
  });
  afterEach(async () => {
    await app.phone.app.endSession();
    await button('Sign in').finally(cleanup);
    require('../../src/features/data').serverCache.clear();
    expect(complaints.mock.calls.splice(0)).toEqual([]);
  });
  afterAll(() => app.phone.switchOff());
  return app;
}
