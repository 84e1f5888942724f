import type { Offer } from '@turnout/domain/card/card.ts';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { CardMenu } from '../features/card/card-menu.tsx';
import { MemberPass } from '../features/card/member-pass.tsx';
import { OfferCard } from '../features/card/offer-card.tsx';
import { useOffers } from '../features/card/queries.ts';
import { RedemptionSheet } from '../features/card/redemption-sheet.tsx';
import { useNow } from '../ui/hooks/use-now.ts';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { Section } from '../ui/layout/section.tsx';
import { Stack } from '../ui/layout/stack.tsx';
import { QueryList } from '../ui/query/query-list.tsx';
import { EmptyState } from '../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../ui/status/skeleton.tsx';
import { space } from '../ui/theme/tokens.ts';

export function CardScreen(): ReactElement {
  const query = useOffers();
  const now = useNow();
  // The id outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ offerId?: string; isOpen: boolean }>({ isOpen: false });
  const offers = query.data?.pages.flatMap((page) => page.items);

  /** The device's clock decides only when the server cannot be asked. */
  function omitExpiredOffers(items: Offer[]): Offer[] {
    return query.isError ? items.filter(({ validTo }) => new Date(validTo) >= now) : items;
  }

  return (
    <Screen layout="fixed" header={<ScreenHeader title="Card" actions={<CardMenu />} />}>
      <QueryList
        query={query}
        header={
          <Stack gap="xl" style={{ paddingTop: space.sm }}>
            <MemberPass isCodeHidden={sheet.isOpen} />
            <Section title="Offers" />
          </Stack>
        }
        transformItems={omitExpiredOffers}
        getKey={(offer) => offer.id}
        renderItem={(offer) => (
          <OfferCard
            offer={offer}
            onShowCode={() => setSheet({ offerId: offer.id, isOpen: true })}
          />
        )}
        skeleton={<CardsSkeleton count={2} />}
        empty={
          <EmptyState
            icon={Ticket}
            message="No offers right now"
            hint="Check back soon for offers from local partners."
          />
        }
      />
      <RedemptionSheet
        offer={offers?.find(({ id }) => id === sheet.offerId)}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </Screen>
  );
}
