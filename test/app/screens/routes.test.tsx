import { screen } from '@testing-library/react-native';

import type { Role } from '@/data/services/accounts';
import {
  getAllowedRouteNames,
  ROUTES,
  type RouteName,
} from '@/navigation/routes';

import { createUser } from '../../factories/accounts';
import { createAlert } from '../../factories/alerts';
import { renderApp } from '../../support/renderApp';
import { ROUTE_PARAMS } from '../../support/routeParams';
import { chooseAlertType, getSosButton } from '../../support/sosGestures';

type Element = typeof screen.root;

/** The role that sees the most controls comes first. */
const ROLES: Role[] = ['supervisor', 'officer', 'admin', 'staff'];

/** Home differs for every role. Any other route opens for its first allowed role. */
const CASES = (Object.keys(ROUTES) as RouteName[]).flatMap((name) =>
  ROLES.filter((role) =>
    getAllowedRouteNames(createUser({ role })).includes(name),
  )
    .slice(0, name === 'Home' ? ROLES.length : 1)
    .map((role): [RouteName, Role] => [name, role]),
);

function isControl({ props, type }: Element) {
  const isHost = typeof type === 'string';
  return (
    isHost &&
    props.accessible !== false &&
    Boolean(props.onClick ?? props.onChangeText)
  );
}

function hasRoleAndLabel({ props }: Element) {
  // A text input has its role implicitly.
  const role = props.role ?? props.accessibilityRole ?? props.onChangeText;
  return Boolean(role && (props['aria-label'] ?? props.accessibilityLabel));
}

function describeControl(element: Element) {
  return (
    element.findAll(({ props }) => typeof props.children === 'string')[0]?.props
      .children ?? element.type
  );
}

test.each(CASES)(
  '%s for %s has the SOS button and accessible controls',
  async (name, role) => {
    const app = await renderApp({
      records: { alerts: [createAlert({ id: 'alert-1' })] },
      role,
    });

    await app.navigate(name, ROUTE_PARAMS[name as keyof typeof ROUTE_PARAMS]);

    const controls = screen.UNSAFE_root.findAll(isControl);
    expect(
      screen.UNSAFE_queryByType(ROUTES[name].component as never),
    ).not.toBeNull();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(controls).toContain(getSosButton());
    expect(
      controls
        .filter((control) => !hasRoleAndLabel(control))
        .map(describeControl),
    ).toEqual([]);
  },
);

test('the forced password change can raise a panic', async () => {
  const { api } = await renderApp({
    user: createUser({ mustChangePassword: true }),
  });

  await chooseAlertType('Panic');

  expect(api.getRequests('POST /alerts')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Your alert' })).toBeOnTheScreen();
});

test('sign-in has no SOS button', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
});

describe('a render error', () => {
  afterEach(() => jest.restoreAllMocks());

  test('shows the recovery screen and leaves the SOS button working', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(ROUTES.Settings, 'component' as never)
      .mockImplementation((() => {
        throw new Error('Render failed');
      }) as never);
    const app = await renderApp();
    await app.navigate('Settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await chooseAlertType('Panic');

    expect(app.api.getRequests('POST /alerts')).toHaveLength(1);
  });
});
