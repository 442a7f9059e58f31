import type { NavigationProp } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { TAB_NAMES } from '@/hooks/navigation/destinations';
import type { RouteName } from '@/navigation/routes';
import type { ScreenParams } from '@/navigation/types';
import { markGuideSeen } from '@/store/slices/preferences';

import { flushUpdates } from './clock';
import {
  startRuntime,
  type StartOptions,
  type TestPhone,
} from './startRuntime';

export interface RenderedApp extends TestPhone {
  /** Opens a screen directly, without the presses that lead to it. */
  navigate<Name extends RouteName>(
    name: Name,
    params?: ScreenParams[Name],
  ): Promise<void>;
}

function findRootNavigation(): NavigationProp<
  Record<string, object | undefined>
> {
  return screen.UNSAFE_root.find((node) => node.props.navigation?.navigate)
    .props.navigation;
}

/** Mounts the app on a runtime that has started, such as a restarted one. */
export async function mountApp(phone: TestPhone): Promise<RenderedApp> {
  render(<App runtime={phone.runtime} />);
  await flushUpdates();
  const tabNames: string[] = TAB_NAMES[phone.user.role];
  return {
    ...phone,
    async navigate(name, params) {
      await flushUpdates(() =>
        tabNames.includes(name)
          ? findRootNavigation().navigate(
              'Main',
              { params: { screen: name }, screen: 'Tabs' },
              { pop: true },
            )
          : findRootNavigation().navigate(name as string, params),
      );
      await flushUpdates();
    },
  };
}

/** Renders the whole app on fakes, at Home, with the first-run guide already seen. */
export async function renderApp(options?: StartOptions): Promise<RenderedApp> {
  const phone = await startRuntime(options);
  phone.store.dispatch(markGuideSeen(phone.user.id));
  return mountApp(phone);
}

export async function pressControl(
  name: RegExp | string,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function pressDrawerItem(label: string): Promise<void> {
  await pressControl('Open menu');
  // The drawer reveals itself through animated props, which Jest does not apply.
  fireEvent.press(
    screen.getByLabelText(label, { includeHiddenElements: true }),
  );
  await flushUpdates();
}

export async function enterText(
  label: RegExp | string,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
