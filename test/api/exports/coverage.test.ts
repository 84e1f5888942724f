import { afterAll, expect, test } from 'vitest';
import { readZip } from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const FILE_NAMES_BY_TABLE = {
  achievements: 'achievements.json',
  activities: 'activities.json',
  activity_imports: 'imports.json',
  activity_links: 'linked-activities.json',
  blocks: 'blocks.json',
  cheers: 'cheers.json',
  comments: 'comments.json',
  communities: 'owned-communities.json',
  connections: 'connections.json',
  direct_participants: 'direct-chats.json',
  events: 'hosted-events.json',
  interests: 'profile.json',
  memberships: 'memberships.json',
  messages: 'messages.json',
  non_members: 'membership-requests-and-bans.json',
  notifications: 'notifications.json',
  posts: 'posts.json',
  privacy_zones: 'privacy-zones.json',
  redemptions: 'redemptions.json',
  registrations: 'registrations.json',
  reports: 'reports.json',
  sessions: 'sessions.json',
  thread_mutes: 'muted-chats.json',
  users: 'profile.json',
  weight_entries: 'weights.json',
};

const OTHER_TABLES_BY_REASON = {
  'exported as one file for each row': ['activity_routes', 'photos'],
  'derived from exported data': [
    'import_results',
    'map_changes',
    'map_tiles',
    'match_profiles',
    'member_profiles',
    'series_pace_contributors',
    'shared_routes',
    'shared_stretches',
  ],
  credentials: ['invite_links', 'sign_in_codes'],
  'internal state': ['idempotency_keys', 'owed_emails', 'rate_limit_counters', 'read_markers'],
  'owned by no account': [
    'activity_sets',
    'admin_actions',
    'event_series',
    'guests',
    'imported_places',
    'offers',
    'series_paces',
    'threads',
  ],
};

const server = await startTestServer();
afterAll(server.close);

test('every table has a JSON file in the archive, or a reason to have none', async () => {
  const tables = await server.db.introspection.getTables();
  const tableNames = tables.filter(({ schema }) => schema === 'public').map(({ name }) => name);

  expect(tableNames.sort()).toEqual(
    [...Object.keys(FILE_NAMES_BY_TABLE), ...Object.values(OTHER_TABLES_BY_REASON).flat()].sort(),
  );
});

test("the archive holds each exported table's file", async () => {
  const user = await createUser(server);

  const files = await readZip(await user.api.exportMyData());

  expect(new Set(Object.keys(files))).toEqual(new Set(Object.values(FILE_NAMES_BY_TABLE)));
});
