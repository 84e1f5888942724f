import { useNavigation } from '@react-navigation/native';
import type { PostFilter } from '@turnout/domain/posts/post.ts';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { Section } from '../../ui/layout/section.tsx';
import { QueryPreview } from '../../ui/query/query-preview.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { POST_KIND_LABELS } from './labels.ts';
import { PostCard } from './post-card.tsx';
import { applyChangesToPosts, useUnsentPostChanges } from './unsent-posts.ts';

interface PostsSectionProps {
  filter: PostFilter;
  /** Offers to add a post to this list. Without it, a section with no posts draws nothing. */
  canPost?: boolean;
}

/** The newest posts of an author, a community or an event, with a link to the rest. */
export function PostsSection({ filter, canPost = false }: PostsSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const query = useApiList('listPosts', { query: filter });
  const posts = applyChangesToPosts(
    useUnsentPostChanges(filter),
    getVisibleData(query)?.pages[0]?.items ?? [],
  );
  if (posts.length === 0 && !canPost) return null;

  const { authorId, ...composerParams } = filter;
  const labels = POST_KIND_LABELS[filter.kind ?? 'moment'];
  const createAction = {
    label: labels.createAction,
    onPress: () => navigation.navigate('PostComposer', composerParams),
  };

  return (
    <Section title={labels.listTitle} action={canPost ? createAction : undefined}>
      <QueryPreview
        query={query}
        items={posts}
        renderItem={(post) => <PostCard key={post.id} post={post} showsEvent={!filter.eventId} />}
        emptyMessage={`${labels.emptyMessage}.`}
        showAllAction={{
          label: `See all ${labels.listTitle.toLowerCase()}`,
          onPress: () => navigation.navigate('Posts', filter),
        }}
      />
    </Section>
  );
}
