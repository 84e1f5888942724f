import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** What deleting an account does to each row that refers to it. A new reference must be added here. */
const EXPECTED_DELETE_RULES = {
  // The user's own data goes with them.
  'achievements.user_id': 'CASCADE',
  'activities.user_id': 'CASCADE',
  'activity_imports.user_id': 'CASCADE',
  'blocks.blocked_id': 'CASCADE',
  'blocks.blocker_id': 'CASCADE',
  'cheers.user_id': 'CASCADE',
  'comments.author_id': 'CASCADE',
  'connections.from_id': 'CASCADE',
  'connections.to_id': 'CASCADE',
  'direct_participants.user_id': 'CASCADE',
  'idempotency_keys.user_id': 'CASCADE',
  'interests.user_id': 'CASCADE',
  'match_profiles.user_id': 'CASCADE',
  'memberships.user_id': 'CASCADE',
  'non_members.user_id': 'CASCADE',
  'notifications.actor_id': 'CASCADE',
  'notifications.user_id': 'CASCADE',
  'posts.author_id': 'CASCADE',
  'privacy_zones.user_id': 'CASCADE',
  'read_markers.user_id': 'CASCADE',
  'redemptions.user_id': 'CASCADE',
  'registrations.user_id': 'CASCADE',
  'series_pace_contributors.user_id': 'CASCADE',
  'sessions.user_id': 'CASCADE',
  'thread_mutes.user_id': 'CASCADE',
  'weight_entries.user_id': 'CASCADE',

  // Other users keep their conversations and their attendance.
  'direct_participants.peer_id': 'SET NULL',
  'events.host_id': 'SET NULL',
  'messages.sender_id': 'SET NULL',

  // A community is transferred or closed first.
  'communities.owner_id': 'SET NULL',
  // The row stays until its files are deleted.
  'photos.owner_id': 'SET NULL',
  // Deleting an account must not erase a report.
  'reports.reported_user_id': 'SET NULL',
  'reports.reporter_id': 'SET NULL',
};

test('every foreign key to users has a deliberate delete rule', async () => {
  const { rows } = await sql`
    select source.table_name || '.' || source.column_name as reference, delete_rule
    from information_schema.referential_constraints
    join information_schema.key_column_usage as source using (constraint_schema, constraint_name)
    join information_schema.constraint_table_usage as target using (constraint_schema, constraint_name)
    where target.table_name = 'users'
  `.execute(server.db);

  expect(Object.fromEntries(rows.map((row) => [row.reference, row.deleteRule]))).toEqual(
    EXPECTED_DELETE_RULES,
  );
});
