import { AppError } from '@/domain/app-error';

export interface JsonResponse {
  status: number;
  body: unknown;
}

/** Posts `body` with an optional ID token. A failed transfer or a non-JSON response rejects with reason `network`. */
export async function postJson(
  url: string,
  body: unknown,
  { idToken, signal }: { idToken: string | null; signal: AbortSignal },
): Promise<JsonResponse> {
  const headers: Record<string, string> = { 'Content-Type': 'application/json' };
  if (idToken) headers.Authorization = `Bearer ${idToken}`;
  try {
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body), signal });
    return { status: response.status, body: await response.json() };
  } catch (error) {
    throw new AppError('network', `POST ${url} failed: ${String(error)}`);
  }
}
