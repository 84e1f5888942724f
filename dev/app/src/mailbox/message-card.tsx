import { Button } from '@turnout/client/ui/controls/button.tsx';
import { IconTile } from '@turnout/client/ui/graphics/icon-tile.tsx';
import { Card } from '@turnout/client/ui/layout/card.tsx';
import { Row, Stack } from '@turnout/client/ui/layout/stack.tsx';
import { useToast } from '@turnout/client/ui/overlay/toast.tsx';
import { Text } from '@turnout/client/ui/text.tsx';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement, ReactNode } from 'react';
import { Anchor } from '../anchor.tsx';
import type { Message } from '../control-contract.ts';

const CHANNEL_ICONS = { mail: Mail, sms: MessageSquare };
/** Leaves out the punctuation that ends a sentence. */
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

export function MessageCard({ message }: { message: Message }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={CHANNEL_ICONS[message.channel]} tone="neutral" />
        <Stack flex>
          <Text variant="bodyStrong">{message.subject}</Text>
          <Text variant="detail" color="muted">
            To {message.recipient}
          </Text>
        </Stack>
      </Row>
      <Text variant="detail">{renderLinks(message.text)}</Text>
      {message.code !== null && <CopyCodeButton code={message.code} />}
    </Card>
  );
}

function CopyCodeButton({ code }: { code: string }): ReactElement {
  const showToast = useToast();
  const copyCode = (): void => {
    navigator.clipboard.writeText(code).then(
      () => showToast('Code copied'),
      () => showToast("Couldn't copy the code", 'error'),
    );
  };
  return (
    <Row>
      <Button
        label={`Copy ${code}`}
        icon={Copy}
        variant="tinted"
        size="compact"
        onPress={copyCode}
      />
    </Row>
  );
}

function renderLinks(text: string): ReactNode[] {
  // `split` puts each captured URL at an odd index.
  return text.split(URL_PATTERN).map((part, index) =>
    index % 2 === 1 ? (
      <Anchor key={index} href={part}>
        {part}
      </Anchor>
    ) : (
      part
    ),
  );
}
