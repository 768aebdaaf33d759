type IdentityRequest = { provider: 'google' | 'apple'; email: string; nonce?: string };
type Identity = { identityToken: string; authorizationCode: string };

/** Asks the dev server's local issuer for the token that Google or Apple would give. */
export async function requestIdentityToken(
  apiUrl: string,
  request: IdentityRequest,
): Promise<Identity> {
  const response = await fetch(`${apiUrl}/dev/identity-token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(`POST /dev/identity-token returned status ${response.status}`);
  return response.json();
}
