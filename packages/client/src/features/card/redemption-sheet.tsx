import type { Offer, Redemption } from '@turnout/domain/card/card.ts';
import { format } from 'date-fns/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { QrCode } from '../../ui/graphics/qr-code.tsx';
import { Divider } from '../../ui/layout/divider.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { Text } from '../../ui/text.tsx';
import { OfferExpiry } from './offer-expiry.tsx';

interface RedemptionSheetProps {
  /** Undefined when the offer ends while the sheet is open. */
  offer: Offer | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function RedemptionSheet({ offer, isOpen, onClose }: RedemptionSheetProps): ReactElement {
  return (
    <Sheet title={offer?.partnerName ?? 'Your code'} isOpen={isOpen} onClose={onClose}>
      {offer?.redemption ? (
        <RedemptionDetails offer={offer} redemption={offer.redemption} />
      ) : (
        <Text color="muted">This offer is no longer available.</Text>
      )}
    </Sheet>
  );
}

interface RedemptionDetailsProps {
  offer: Offer;
  redemption: Redemption;
}

function RedemptionDetails({ offer, redemption }: RedemptionDetailsProps): ReactElement {
  const { usedAt } = redemption;
  return (
    <>
      <Stack gap="xs">
        <Text variant="cardTitle">{offer.title}</Text>
        <OfferExpiry offer={offer} />
      </Stack>
      {usedAt ? (
        <Banner icon={CircleCheck} message={`Used on ${format(usedAt, "d MMM 'at' H:mm")}`} />
      ) : null}
      <Stack gap="sm">
        <QrCode value={redemption.url} label={`QR code for ${offer.title}`} />
        <Text selectable variant="heading" align="center">
          {redemption.code}
        </Text>
        {!usedAt && (
          <Text variant="detail" color="muted" align="center">
            Staff can scan this with any phone camera
          </Text>
        )}
      </Stack>
      <Divider />
      <Row justify="space-between" wrap>
        <Text color="muted">Offer code</Text>
        <Text selectable variant="bodyStrong">
          {redemption.offerCode}
        </Text>
      </Row>
    </>
  );
}
