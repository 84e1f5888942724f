import { ScrollArea } from '@turnout/client/ui/layout/scroll-area.tsx';
import { Stack } from '@turnout/client/ui/layout/stack.tsx';
import { Text } from '@turnout/client/ui/text.tsx';
import { sizes } from '@turnout/client/ui/theme/tokens.ts';
import type { ReactElement } from 'react';
import { Anchor } from '../anchor.tsx';
import { PAGE_PATHS } from '../control-contract.ts';
import { ToolPage } from '../tool-page.tsx';
import { MessageList } from './message-list.tsx';

export function MailboxPage(): ReactElement {
  return (
    <ToolPage title="Mailbox">
      <ScrollArea>
        <Stack
          role="main"
          gap="xl"
          padding="xl"
          style={{ width: '100%', maxWidth: sizes.columnWidth, alignSelf: 'center' }}
        >
          <Stack gap="xs">
            <Text role="heading" variant="title">
              Mailbox
            </Text>
            <Text variant="detail" color="muted">
              Every e-mail and text since the start. None leaves this computer.{' '}
              <Anchor href={PAGE_PATHS.desk}>Open the desk</Anchor>
            </Text>
          </Stack>
          <MessageList />
        </Stack>
      </ScrollArea>
    </ToolPage>
  );
}
