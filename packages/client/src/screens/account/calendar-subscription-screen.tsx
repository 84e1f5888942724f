import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { setCachedResponse } from '../../core/query/cache.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { requireConnection } from '../../core/require-connection.ts';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Icon } from '../../ui/graphics/icon.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { useCopyText } from '../../ui/hooks/use-copy-text.ts';
import { Intro } from '../../ui/layout/intro.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

export function CalendarSubscriptionScreen(): ReactElement {
  const query = useApiQuery('getCalendarAddress', {});
  return (
    <Screen header={<ScreenHeader title="Calendar" />}>
      <Intro title="Your events, in your calendar">
        Subscribe once. Everything you host or join appears there, and changes and cancellations
        follow.
      </Intro>
      <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
        {({ url }) => (
          <>
            <SubscriptionRows url={url} />
            <ReplaceAddressSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SubscriptionRows({ url }: { url: string }): ReactElement {
  const copyUrl = useCopyText(url);
  const webcalUrl = url.replace(/^https?:/, 'webcal:');
  return (
    <RowGroup>
      {Platform.OS !== 'android' && <CalendarAppRow name="Apple Calendar" url={webcalUrl} />}
      <CalendarAppRow
        name="Google Calendar"
        url={GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl)}
      />
      <ListRow
        title="Copy address"
        subtitle="For Outlook and other calendars"
        trailing={<Icon icon={Copy} color="muted" />}
        onPress={copyUrl}
      />
    </RowGroup>
  );
}

function CalendarAppRow({ name, url }: { name: string; url: string }): ReactElement {
  const { onPress } = useAction(() => Linking.openURL(url));
  return (
    <ListRow title={name} trailing={<Icon icon={ExternalLink} color="muted" />} onPress={onPress} />
  );
}

function ReplaceAddressSection(): ReactElement {
  const { api, queryClient } = useSession();
  const showToast = useToast();
  const replaceAction = useConfirmedAction(
    {
      title: 'Replace your calendar address?',
      message: "The old one stops working, so you'll need to subscribe again.",
      confirmLabel: 'Replace',
      isDestructive: true,
    },
    async () => {
      const address = await requireConnection('replace the address', api.replaceCalendarAddress());
      await setCachedResponse(queryClient, 'getCalendarAddress', {}, address);
      showToast('Your calendar has a new address');
    },
  );
  return (
    <Section title="Keep it private">
      <Text color="muted">
        Anyone with this address can see when and where your events are. Replace it if someone else
        has it.
      </Text>
      <Button {...replaceAction} label="Replace address" variant="neutral" />
    </Section>
  );
}
