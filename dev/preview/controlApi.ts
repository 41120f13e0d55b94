/** The browser's client for `dev/environment/controlServer.ts`. */

import type { SessionResponse } from '@frimas/domain/api/auth';
import axios from 'axios';
import type { MailMessage } from '../environment/mailInbox';

export const API_PATH = '/api';
export const CONTROL_PATH = '/control';

export interface EnvironmentState {
  /** Changes when the database is recreated, which makes every device's data obsolete. */
  databaseId: string;
  /** Another origin has its own storage. Unlike a subdomain, another port is not blocked as a third party. */
  secondDevicePort: number;
  /** Simulated time minus real time. */
  clockOffsetMs: number;
  /** Newest first. */
  messages: MailMessage[];
}

export interface PicturedDisplay {
  text: string;
  unit: 'C' | 'F' | null;
}

const client = axios.create({ baseURL: CONTROL_PATH });

export async function fetchEnvironmentState(): Promise<EnvironmentState> {
  return (await client.get<EnvironmentState>('/state')).data;
}

export async function advanceServerClock(
  durationMs: number,
): Promise<EnvironmentState> {
  return (await client.post<EnvironmentState>('/clock', { durationMs })).data;
}

export async function createTestSession(
  email: string,
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/sessions', { email })).data;
}

/** `seed` decides the device that shows `display`. */
export async function fetchCameraPicture(
  display: PicturedDisplay,
  seed: number,
): Promise<Blob> {
  const response = await client.post<Blob>(
    '/camera-picture',
    { ...display, seed },
    { responseType: 'blob' },
  );
  return response.data;
}
