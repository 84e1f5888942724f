import type { Offer } from '@turnout/domain/card/card.ts';
import Check from 'lucide-react-native/icons/check';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../core/session/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { useConfirmedAction } from '../../ui/hooks/use-confirmed-action.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { OfferExpiry } from './offer-expiry.tsx';
import { redeemOffer } from './redeem.ts';

interface OfferCardProps {
  offer: Offer;
  onShowCode: () => void;
}

export function OfferCard({ offer, onShowCode }: OfferCardProps): ReactElement {
  const { redemption } = offer;
  const tone = redemption?.usedAt ? 'neutral' : 'accent';
  return (
    <Card
      footer={
        <Row wrap justify="space-between">
          <OfferExpiry offer={offer} />
          {redemption ? (
            <Button
              label="Show code"
              accessibleName={`Show code for ${offer.title}`}
              icon={QrCodeIcon}
              variant={redemption.usedAt ? 'neutral' : 'tinted'}
              size="compact"
              onPress={onShowCode}
            />
          ) : (
            <RedeemButton offer={offer} onShowCode={onShowCode} />
          )}
        </Row>
      }
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={Ticket} tone={tone} />
        <Stack flex>
          <Text variant="detailStrong" color="muted">
            {offer.partnerName}
          </Text>
          <Text role="heading" aria-level={3} variant="cardTitle">
            {offer.title}
          </Text>
        </Stack>
      </Row>
      {offer.terms ? (
        <Text variant="detail" color="muted">
          {offer.terms}
        </Text>
      ) : null}
      {redemption && (
        <Row wrap>
          <Tag label="Already redeemed" tone={tone} icon={Check} />
          {redemption.usedAt ? <Tag label="Used" /> : null}
        </Row>
      )}
    </Card>
  );
}

function RedeemButton({ offer, onShowCode }: OfferCardProps): ReactElement {
  const session = useSession();
  // Every attempt has the same key, so a retry after a lost response gets the code, not a refusal.
  const [idempotencyKey] = useState(session.createId);

  const action = useConfirmedAction(
    {
      title: 'Redeem this offer?',
      message: `You get one code for “${offer.title}” to show at ${offer.partnerName}. It stays here until the offer ends.`,
      confirmLabel: 'Redeem',
    },
    async () => {
      await redeemOffer(session, offer.id, idempotencyKey);
      onShowCode();
    },
  );

  return <Button {...action} accessibleName={`Redeem ${offer.title}`} size="compact" />;
}
