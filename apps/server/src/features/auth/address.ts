import { createFieldError } from '@turnout/domain/api/errors.ts';
import {
  getOwnAddress,
  INVALID_PHONE_MESSAGE,
  type AddressInput,
} from '@turnout/domain/auth/credentials.ts';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { SystemContext } from '../../core/context.ts';

export interface Address {
  /** Also the column of `users` that holds the value. */
  kind: 'email' | 'phone';
  /** A lower-case e-mail address, or a phone number in E.164 format. */
  value: string;
}

export function parseAddress({ email, phone, region }: AddressInput): Address {
  if (email && !phone) return { kind: 'email', value: email };
  if (phone && !email) return { kind: 'phone', value: toE164(phone, region) };
  throw createFieldError('email', 'Enter either an e-mail address or a phone number');
}

export async function loadUserAddress(ctx: SystemContext, userId: string): Promise<Address> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['email', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return parseAddress(getOwnAddress(user));
}

function toE164(phone: string, region = ''): string {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  // libphonenumber reads the international prefix 00 only for a country that dials it.
  const phoneNumber = parsePhoneNumberFromString(phone.replace(/^00/, '+'), { defaultCountry });
  if (!phoneNumber?.isPossible()) throw createFieldError('phone', INVALID_PHONE_MESSAGE);
  return phoneNumber.number;
}
