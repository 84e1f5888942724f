import type { CommunityFields, CommunityView } from '@turnout/domain/communities/community.ts';
import { difference } from 'es-toolkit/array/difference';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { discardEdits, getChangedFields, listBlockedEdits } from '../../core/outbox/edits.ts';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutbox } from '../../core/outbox/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { updateCommunityCommand } from '../../features/communities/commands.ts';
import { CommunityEditor } from '../../features/communities/community-editor.tsx';
import { useCommunity, useCommunityEntries } from '../../features/communities/queries.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

const HEADER = <ScreenHeader title="Edit community" />;

export function EditCommunityScreen({
  route,
  navigation,
}: ScreenProps<'EditCommunity'>): ReactElement {
  const { communityId } = route.params;
  const query = useCommunity(communityId);

  if (query.data?.role === 'host') {
    const showDetail = (): void => navigation.popTo('CommunityDetail', { communityId });
    return <HostEditor community={query.data} onSaved={showDetail} />;
  }
  return (
    <Screen header={HEADER}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState icon={Lock} tone="neutral" message="Only its hosts can edit this community" />
        )}
      </QueryView>
    </Screen>
  );
}

interface HostEditorProps {
  community: CommunityView;
  onSaved: () => void;
}

function HostEditor({ community, onSaved }: HostEditorProps): ReactElement {
  const outbox = useOutbox();
  const entries = useCommunityEntries(updateCommunityCommand, community.id);
  const blockedEntries = listBlockedEdits(entries);
  const [savedFields] = useState(() => applyEdits(community, difference(entries, blockedEntries)));

  async function saveChanges(fields: CommunityFields): Promise<void> {
    // The form holds the input of a refused entry, so this save replaces that entry.
    await discardEdits(outbox, blockedEntries);
    await outbox.submit(updateCommunityCommand, {
      communityId: community.id,
      name: fields.name,
      changes: getChangedFields(savedFields, fields),
    });
    onSaved();
  }

  return (
    <CommunityEditor
      header={HEADER}
      initialFields={applyEdits(community, entries)}
      submitLabel="Save changes"
      onSubmit={saveChanges}
    />
  );
}

function applyEdits(
  savedFields: CommunityFields,
  entries: OutboxEntry<{ changes: Partial<CommunityFields> }>[],
): CommunityFields {
  return entries.reduce((fields, entry) => ({ ...fields, ...entry.payload.changes }), savedFields);
}
