import type { ProfileStats } from '@turnout/domain/achievements/profile-stats.ts';
import type { ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import type { Action } from '../../ui/controls/action.ts';
import { Medal } from '../../ui/graphics/medal.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Divider } from '../../ui/layout/divider.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Stat } from '../../ui/status/stat.tsx';
import { Text } from '../../ui/text.tsx';
import { ACHIEVEMENT_STYLES, getAchievementTitle } from './labels.ts';

/** Shows dashes while `counters` are unknown, so that the rows below keep their positions. */
export function ProfileCounters({
  counters,
}: Partial<Pick<ProfileStats, 'counters'>>): ReactElement {
  return (
    <Card>
      <Row wrap align="flex-start">
        <Stat flex label="Events attended" value={counters?.eventsAttended ?? '–'} />
        <Stat flex label="Activities completed" value={counters?.activitiesCompleted ?? '–'} />
      </Row>
      <Divider />
      <Row wrap align="flex-start">
        <Stat flex label="Communities joined" value={counters?.communitiesJoined ?? '–'} />
        <Stat flex label="Connections" value={counters?.connections ?? '–'} />
      </Row>
    </Card>
  );
}

interface AchievementsSectionProps extends Pick<ProfileStats, 'achievements'> {
  action?: Action;
}

/** Draws nothing when there are no achievements. */
export function AchievementsSection({
  achievements,
  action,
}: AchievementsSectionProps): ReactElement | null {
  const { units } = useMe();
  if (achievements.length === 0) return null;
  return (
    <Section title="Achievements" action={action}>
      <Card padding="none">
        <Row wrap gap="none" padding="sm" align="flex-start">
          {achievements.map(({ code }) => (
            <Stack key={code} gap="sm" padding="sm" align="center" style={{ width: '33.3%' }}>
              <Medal {...ACHIEVEMENT_STYLES[code]} />
              <Text variant="captionStrong" align="center">
                {getAchievementTitle(code, units)}
              </Text>
            </Stack>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
