import { ScrollArea } from '@turnout/client/ui/layout/scroll-area.tsx';
import { Row, Stack } from '@turnout/client/ui/layout/stack.tsx';
import { Text } from '@turnout/client/ui/text.tsx';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Anchor } from '../anchor.tsx';
import { PAGE_PATHS, type DevState } from '../control-contract.ts';
import { MessageList } from '../mailbox/message-list.tsx';
import { ToolPage } from '../tool-page.tsx';
import { ClockCard } from './clock-card.tsx';
import { DevicePanel } from './device-panel.tsx';

const DEVICE_NAMES = ['Left phone', 'Right phone'];
const SIDEBAR_WIDTH = 360;

export function DeskPage({ devState }: { devState: DevState }): ReactElement {
  return (
    <ToolPage title="Desk">
      <ScrollView horizontal contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Row role="main" gap="xxl" padding="lg" align="stretch">
          {DEVICE_NAMES.map((deviceName, index) => (
            <DevicePanel
              key={deviceName}
              deviceName={deviceName}
              devState={devState}
              defaultAccount={devState.sampleAccounts[index] ?? null}
            />
          ))}
          <Sidebar devState={devState} />
        </Row>
      </ScrollView>
    </ToolPage>
  );
}

/** The controls that act on the server, and so on both phones. */
function Sidebar({ devState }: { devState: DevState }): ReactElement {
  return (
    <Stack gap="md" style={{ width: SIDEBAR_WIDTH }}>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          Turnout desk
        </Text>
        <Text variant="detail" color="muted">
          Database {devState.databaseName} · <Anchor href="/">Open the app</Anchor>
        </Text>
      </Stack>
      <ClockCard initialOffsetMs={devState.clockOffsetMs} />
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          Mailbox
        </Text>
        <Text variant="detail">
          <Anchor href={PAGE_PATHS.mailbox}>Open in a tab</Anchor>
        </Text>
      </Row>
      <ScrollArea>
        <MessageList />
      </ScrollArea>
    </Stack>
  );
}
