import { getSharePath, type ShareLink } from '@turnout/domain/links/link.ts';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { QrCode } from '../../ui/graphics/qr-code.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { useCopyText } from '../../ui/hooks/use-copy-text.ts';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';

/** Read in a browser only. The phone's type definitions do not declare it. */
declare const navigator: object;

interface LinkPanelProps {
  link: ShareLink;
  /** The name of the event or community. */
  title: string;
  /** Who can use the link. */
  explanation: string;
}

/** A share link as a QR code and as text. */
export function LinkPanel({ link, title, explanation }: LinkPanelProps): ReactElement {
  const url = usePlatform().serverUrl + getSharePath(link);
  const copyUrl = useCopyText(url);
  const sendAction = useAction(() => openShareSheet(title, url));
  const hasShareSheet = Platform.OS !== 'web' || 'share' in navigator;
  return (
    <>
      <QrCode value={url} label={`QR code for ${title}`} />
      <Stack gap="xs">
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        <Text variant="detail" color="muted" align="center">
          {explanation}
        </Text>
      </Stack>
      <Row wrap>
        <Button
          label="Copy link"
          icon={Copy}
          variant={hasShareSheet ? 'tinted' : 'filled'}
          flex
          onPress={copyUrl}
        />
        {hasShareSheet && <Button label="Send" icon={Send} flex onPress={sendAction.onPress} />}
      </Row>
    </>
  );
}

async function openShareSheet(title: string, url: string): Promise<void> {
  try {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
  } catch (error) {
    // A browser rejects when the user dismisses its share sheet.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}
