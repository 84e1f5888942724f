import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useMe } from '../../core/session/me.ts';
import { POST_KIND_LABELS } from '../../features/posts/labels.ts';
import { PostCard } from '../../features/posts/post-card.tsx';
import { applyChangesToPosts, useUnsentPostChanges } from '../../features/posts/unsent-posts.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

/** Every post of an author, a community or an event. The default is the user's own. */
export function PostsScreen({ route }: ScreenProps<'Posts'>): ReactElement {
  const me = useMe();
  const filter = route.params ?? { authorId: me.id };
  const query = useApiList('listPosts', { query: filter });
  const postChanges = useUnsentPostChanges(filter);
  const labels = POST_KIND_LABELS[filter.kind === 'update' ? 'update' : 'moment'];

  return (
    <Screen layout="fixed" header={<ScreenHeader title={labels.listTitle} />}>
      <QueryList
        query={query}
        getKey={(post) => post.id}
        transformItems={(posts) => applyChangesToPosts(postChanges, posts)}
        renderItem={(post) => <PostCard post={post} showsEvent={!filter.eventId} />}
        skeleton={<CardsSkeleton />}
        empty={<EmptyState icon={Images} message={labels.emptyMessage} />}
      />
    </Screen>
  );
}
