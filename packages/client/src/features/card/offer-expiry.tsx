import type { Offer } from '@turnout/domain/card/card.ts';
import { formatOfferEnd } from '@turnout/domain/card/format.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { IconText } from '../../ui/graphics/icon-text.tsx';

export function OfferExpiry({ offer }: { offer: Offer }): ReactElement {
  const end = { instant: offer.validTo, offsetMinutes: offer.validToOffsetMinutes };
  return <IconText icon={CalendarClock}>Until {formatOfferEnd(end)}</IconText>;
}
