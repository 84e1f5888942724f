import { hasErrorCode, isAccessError, isOfflineError } from '@turnout/domain/api/errors.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Action } from '../controls/action.ts';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { Banner } from '../status/banner.tsx';
import { EmptyState } from '../status/empty-state.tsx';
import type { QueryState } from './query-state.ts';

interface FailureProps {
  query: QueryState<unknown>;
  error: Error;
}

/** Replaces the content when a query failed and has no data to show. */
export function QueryFailure({ query, error }: FailureProps): ReactElement {
  useAnnouncement(error.message);
  const isPermanent = isAccessError(error) || hasErrorCode(error, 'invalid-input');
  return (
    <View role="alert">
      {isPermanent ? (
        <EmptyState icon={EyeOff} tone="neutral" message={error.message} />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          message="Failed to load"
          hint={error.message}
          action={toRetryAction(query)}
        />
      )}
    </View>
  );
}

interface StaleBannerProps extends FailureProps {
  style?: ViewStyle;
}

/** Sits above cached content whose refetch failed. Being offline is left to `ScreenBanner`. */
export function StaleBanner({ query, error, style }: StaleBannerProps): ReactElement | null {
  if (isOfflineError(error)) return null;
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={CloudOff}
        message={error.message}
        action={toRetryAction(query)}
      />
    </View>
  );
}

function toRetryAction(query: QueryState<unknown>): Action {
  return { label: 'Retry', isBusy: query.isFetching, onPress: () => void query.refetch() };
}
