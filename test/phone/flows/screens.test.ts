import { beforeAll, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createLinking } from '@turnout/client/navigation/linking.ts';
import { setConnected } from '../native/network.ts';
import { fillField, launchApp, launchSignedIn, openLink, pressButton } from '../support/app.tsx';
import { deliverRunLocations } from '../support/recording.ts';
import { createScreenData } from '../support/screen-data.ts';
import { createAccount, createUserNearEvent } from '../support/server.ts';

/**
 * For each route, a `text`, `label` or field `value` that the screen shows once its data has loaded.
 * `open` replaces the default, which is to launch the app on the route's path as `data.user`.
 */
const CASES_BY_ROUTE_NAME = {
  SignIn: { text: 'Welcome to Turnout', open: launchApp },
  SignInLink: { text: 'Sign in on this device', open: launchApp },
  SharedLink: { text: 'Park run', open: launchApp },
  Onboarding: { text: /^Step 1 of/, open: openAsNewAccount },
  FinishOnboarding: { value: 'Asha Rao' },
  Feed: { text: 'Park run' },
  Explore: { label: 'Group of 2 pins' },
  Track: { text: /2\.00 km/ },
  Chats: { text: /Which gate\?/ },
  Profile: { text: 'Asha Rao' },
  NewEvent: { text: 'Publish' },
  EventDetail: { text: 'An easy loop.' },
  EditEvent: { value: 'Park run' },
  Attendees: { text: 'Ben Okafor' },
  DuplicateEvent: { value: 'Park run' },
  EventSearch: { text: 'Park run', open: openWithSearchText },
  MyEvents: { text: 'Park run' },
  HostDashboard: { text: 'Park run' },
  Attendance: { text: 'Ben Okafor' },
  Door: { text: 'Park run' },
  Progress: { text: /70\.4/ },
  Communities: { text: 'Moor Runners' },
  MyCommunities: { text: 'Moor Runners' },
  NewCommunity: { text: 'New community' },
  CommunityDetail: { text: 'Easy miles, good company.' },
  EditCommunity: { value: 'Moor Runners' },
  CommunityMembers: { text: 'Ben Okafor' },
  CommunityEvents: { text: 'Park run' },
  PostComposer: { text: 'New moment' },
  PostDetail: { text: 'Well done' },
  Posts: { text: 'What a morning', open: openWithAuthorFilter },
  ActivitySummary: { text: 'Summary', open: openByStoppingRun },
  ManualWorkout: { text: 'Notes' },
  ActivityDetail: { text: 'Windy on the tops' },
  EditActivity: { value: 'Windy on the tops' },
  TrimActivity: { text: 'End' },
  Import: { text: 'run.gpx' },
  ImportDetail: { text: 'run.gpx' },
  Thread: { text: 'Which gate?' },
  DirectChat: { text: 'Run tonight?' },
  People: { text: 'Eve Novak' },
  Person: { text: 'Ben Okafor' },
  ConnectionRequests: { text: 'Cara Lind' },
  Report: { text: 'Report person' },
  BlockedPeople: { text: 'Dev Patel' },
  EndedChats: { text: 'Their last message to you' },
  Card: { text: 'Asha Rao' },
  Notifications: { text: /Cara Lind/ },
  UnsentChanges: { text: /are sent in order/, open: openWithUnsentJoin },
  EditProfile: { value: 'Asha Rao' },
  Settings: { text: 'Units' },
  CalendarSubscription: { text: /Google Calendar/ },
  Password: { text: 'Password' },
  DeleteAccount: { text: 'Send me a code' },
};

/** Returns `[routeName, pathPattern]` for each screen of a linking config, with nested screens. */
function listRoutes({ screens }) {
  return Object.entries(screens).flatMap(([routeName, config]) =>
    config.screens ? listRoutes(config) : [[routeName, config.path ?? config]],
  );
}

const ROUTES = listRoutes(createLinking([]).config);
const CORE_COMPONENTS = ['Image', 'Text', 'TextInput', 'View'];

let data;

beforeAll(async () => {
  data = await createScreenData();
});

/** Replaces each `:name` or `:name(a|b)` in `pathPattern`. */
function buildPath(pathPattern) {
  return `/${pathPattern.replace(/:(\w+)[^/]*/g, (_match, name) => data.pathParameters[name])}`;
}

function openAsUser(path) {
  return launchSignedIn(data.user, path);
}

async function openAsNewAccount(path) {
  await launchSignedIn(await createAccount(), path);
}

async function openWithSearchText(path) {
  await openAsUser(path);
  await fillField('Event name', 'park');
}

async function openByStoppingRun() {
  await openAsUser('/track');
  await pressButton('Start');
  await screen.findByText('Finding GPS');
  await act(deliverRunLocations);
  await pressButton('Stop');
}

function openWithAuthorFilter(path) {
  return openAsUser(`${path}?authorId=${data.user.id}`);
}

async function openWithUnsentJoin(path) {
  const { user } = await createUserNearEvent();
  await launchSignedIn(user);
  await screen.findByText('Park run');
  await act(() => setConnected(false));
  await pressButton('Join Park run');
  await openLink(path);
}

function findContent({ text, label, value }) {
  if (text) return screen.findAllByText(text);
  return label ? screen.findAllByLabelText(label) : screen.findAllByDisplayValue(value);
}

/** Only React Native's core components translate `aria-label`. A native view ignores it. */
function listIgnoredLabels() {
  return screen.container
    .queryAll(({ type, props }) => !CORE_COMPONENTS.includes(type) && !props.accessibilityLabel)
    .flatMap(({ props }) => props['aria-label'] ?? []);
}

test('every route has a case', () => {
  const routeNames = ROUTES.map(([routeName]) => routeName);
  expect(Object.keys(CASES_BY_ROUTE_NAME).sort()).toEqual(routeNames.sort());
});

test.each(ROUTES)('%s renders with its data', async (routeName, pathPattern) => {
  const { open = openAsUser, ...expectedContent } = CASES_BY_ROUTE_NAME[routeName];

  await open(buildPath(pathPattern));

  await findContent(expectedContent);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(listIgnoredLabels()).toEqual([]);
});
