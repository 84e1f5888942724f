import { focusManager } from '@tanstack/react-query';
import type { AchievementCode } from '@turnout/domain/achievements/targets.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { useMe } from '../../core/session/me.ts';
import { Celebration } from '../../ui/overlay/celebration.tsx';
import { ACHIEVEMENT_STYLES, getAchievementTitle } from './labels.ts';

/** Celebrates each new achievement over whichever screen is open, on one device only. */
export function Celebrations(): ReactElement | null {
  const { api, queryClient } = useSession();
  const { units } = useMe();
  const [queue, setQueue] = useState<AchievementCode[]>([]);
  const { data, dataUpdatedAt } = useApiQuery('listMilestones', {});
  const isAwaited = data?.items.some((milestone) => milestone.awaitsCelebration) ?? false;

  // Returning to the app and reconnecting both fetch the milestones, which retries a failed claim.
  useEffect(() => {
    if (!isAwaited || !focusManager.isFocused()) return;
    api
      .claimCelebrations()
      .then(({ codes }) => {
        setQueue((earlierCodes) => [...earlierCodes, ...codes]);
        return invalidateEndpoints(queryClient, ['listMilestones']);
      })
      .catch(() => undefined);
  }, [api, queryClient, isAwaited, dataUpdatedAt]);

  const [code] = queue;
  if (!code) return null;
  return (
    <Celebration
      key={code}
      caption="Achievement earned"
      title={getAchievementTitle(code, units)}
      medal={ACHIEVEMENT_STYLES[code]}
      onDone={() => setQueue((codes) => codes.slice(1))}
    />
  );
}
