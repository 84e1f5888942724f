import { createMigratedDatabase } from '../../dev/support/migrated-database.ts';

/** Global setup: migrates one database, which each test server clones. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
