import type { CommunityFields } from '@turnout/domain/communities/community.ts';
import { ACTIVITY_LABELS, getMainActivity } from '@turnout/domain/interests/activity.ts';
import type { ReactElement } from 'react';
import { Hero } from '../../ui/layout/hero.tsx';
import { Row } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { ACTIVITY_STYLES } from '../../ui/theme/activity-style.ts';
import { CoverPhoto } from '../photos/cover-photo.tsx';

interface CommunityHeroProps {
  community: CommunityFields;
  photoUrl: string | null;
}

export function CommunityHero({ community, photoUrl }: CommunityHeroProps): ReactElement {
  return (
    <Hero
      activity={getMainActivity(community)}
      title={community.name}
      cover={photoUrl && <CoverPhoto photoUrl={photoUrl} />}
    >
      <Row wrap>
        {community.activities.map((activity) => (
          <Tag
            key={activity}
            tone="surface"
            icon={ACTIVITY_STYLES[activity].icon}
            label={ACTIVITY_LABELS[activity]}
          />
        ))}
      </Row>
    </Hero>
  );
}
