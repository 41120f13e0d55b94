import type { SessionResponse } from '@frimas/domain/api/auth';
import { jwtDecode } from 'jwt-decode';
import type { Keystore } from '../services/DeviceServices';

const EXPIRY_MARGIN_MS = 30_000;

export interface Credentials {
  userId: string;
  /** The restaurant that `accessToken` gives access to. */
  restaurantId: string | null;
  accessToken: string;
  refreshToken: string;
  /** Device time from which `accessToken` is refreshed before use. */
  refreshAtMs: number;
}

/** Adds the token's lifetime to device time, because `exp` itself would always be in the past on a fast clock. */
export function createCredentials(
  { accessToken, refreshToken, user }: SessionResponse,
  nowMs: number,
): Credentials {
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
  return {
    userId: user.id,
    restaurantId: user.restaurantId,
    accessToken,
    refreshToken,
    refreshAtMs: nowMs + (exp - iat) * 1000 - EXPIRY_MARGIN_MS,
  };
}

export async function readCredentials(
  keystore: Keystore,
): Promise<Credentials | null> {
  const secret = await keystore.readSecret();
  return secret === null ? null : JSON.parse(secret);
}

export function writeCredentials(
  keystore: Keystore,
  credentials: Credentials,
): Promise<void> {
  return keystore.writeSecret(JSON.stringify(credentials));
}
