// A file has no ids. Two offers of one partner are the same offer when they have the same code, or
// else the same title and overlapping dates. So a later import can correct either of the two.

export interface OfferFields {
  partnerName: string;
  title: string;
  terms: string;
  validFrom: Date;
  validTo: Date;
  timeZone: string;
  code: string;
}

export interface OfferRow {
  rowNumber: number;
  offer: OfferFields;
}

/** Names each row that is the same offer as an earlier row. */
export function findDuplicates(rows: OfferRow[]): { rowNumber: number; message: string }[] {
  const rowsByCode = Map.groupBy(rows, ({ offer }) => toCodeKey(offer));
  const rowsByTitle = Map.groupBy(rows, ({ offer }) => toTitleKey(offer));
  return rows.flatMap(({ rowNumber, offer }) => {
    const sameCodeRow = rowsByCode.get(toCodeKey(offer))?.[0];
    if (sameCodeRow && sameCodeRow.rowNumber < rowNumber) {
      return { rowNumber, message: `repeats the partner and code of row ${sameCodeRow.rowNumber}` };
    }
    const sameTitleRow = rowsByTitle
      .get(toTitleKey(offer))
      ?.find((other) => other.rowNumber < rowNumber && hasOverlap(offer, other.offer));
    if (!sameTitleRow) return [];
    const message = `repeats the partner and title of row ${sameTitleRow.rowNumber}, and their dates overlap`;
    return { rowNumber, message };
  });
}

/** Pairs each row with the stored offer that it updates. No stored offer is paired twice. */
export function matchStoredOffers<Stored extends OfferFields>(
  rows: OfferRow[],
  storedOffers: Stored[],
): (OfferRow & { stored: Stored | undefined })[] {
  const codeKeys = new Set(rows.map(({ offer }) => toCodeKey(offer)));
  const storedByCode = Map.groupBy(storedOffers, toCodeKey);
  const unmatched = new Set(storedOffers.filter((stored) => !codeKeys.has(toCodeKey(stored))));
  const storedByTitle = Map.groupBy(unmatched, toTitleKey);

  return rows.map((row) => {
    const stored =
      storedByCode.get(toCodeKey(row.offer))?.[0] ??
      storedByTitle
        .get(toTitleKey(row.offer))
        ?.find((other) => unmatched.has(other) && hasOverlap(row.offer, other));
    if (stored) unmatched.delete(stored);
    return { ...row, stored };
  });
}

function hasOverlap(left: OfferFields, right: OfferFields): boolean {
  return left.validFrom <= right.validTo && right.validFrom <= left.validTo;
}

function toCodeKey({ partnerName, code }: OfferFields): string {
  return toKey([partnerName, code]);
}

function toTitleKey({ partnerName, title }: OfferFields): string {
  return toKey([partnerName, title]);
}

function toKey(texts: string[]): string {
  return texts.map((text) => text.toLowerCase().replaceAll('’', "'")).join('\n');
}
