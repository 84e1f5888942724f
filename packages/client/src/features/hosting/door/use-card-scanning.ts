import { findCardToken } from '@turnout/domain/card/card.ts';
import { getCardDigestInput, type Registrant } from '@turnout/domain/hosting/register.ts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useOutbox } from '../../../core/outbox/hooks.ts';
import { useToast } from '../../../ui/overlay/toast.tsx';
import { setCheckInCommand } from '../commands.ts';

/** A code counts as a new scan once it has been out of view for this long. */
const RESCAN_DELAY_MS = 3000;

export interface CardScan {
  kind: 'card';
  cardToken: string;
  cardDigest: string;
  wasCheckedIn: boolean;
}

export type Scan = CardScan | { kind: 'none' | 'other-code' };

/** Checks in the holder of each scanned card who has a spot. It needs no connection. */
export function useCardScanning(
  eventId: string,
  registrants: Registrant[],
): { scan: Scan; onScan: (text: string) => void } {
  const outbox = useOutbox();
  const showToast = useToast();
  const [scan, setScan] = useState<Scan>({ kind: 'none' });
  const lastSeenMsByTextRef = useRef(new Map<string, number>());

  async function checkInHolder(text: string): Promise<Scan> {
    const cardToken = findCardToken(text);
    if (!cardToken) return { kind: 'other-code' };
    const cardDigest = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      getCardDigestInput(eventId, cardToken),
    );
    const holder = registrants.find((registrant) => registrant.cardDigest === cardDigest);
    if (holder?.status === 'going' && !holder.checkedIn) {
      const { id: userId, displayName } = holder;
      await outbox.enqueue(setCheckInCommand, { eventId, userId, displayName, checkedIn: true });
    }
    return { kind: 'card', cardToken, cardDigest, wasCheckedIn: holder?.checkedIn ?? false };
  }

  function handleScan(text: string): void {
    const lastSeenMs = lastSeenMsByTextRef.current.get(text) ?? 0;
    lastSeenMsByTextRef.current.set(text, Date.now());
    if (Date.now() - lastSeenMs < RESCAN_DELAY_MS) return;
    checkInHolder(text).then(setScan, () => {
      setScan({ kind: 'none' });
      showToast("That check-in couldn't be saved. Scan the card again.", 'error');
    });
  }

  return { scan, onScan: handleScan };
}
