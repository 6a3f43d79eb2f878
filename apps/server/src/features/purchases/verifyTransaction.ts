import { verify, X509Certificate } from 'node:crypto';
import type { StoreTransaction } from '@sherbet/core/api/purchases';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { readPlayKey, type Settings, type StoreSettings } from '../../settings';
import { Refusal } from '../refusal';

export const PRODUCT_ID = 'remove_ads';

// Apple's root also signs developers' certificates. These extensions, in DER, mark the App Store's own:
// 1.2.840.113635.100.6.11.1 on the leaf and 1.2.840.113635.100.6.2.1 on the intermediate.
const RECEIPT_SIGNER_OID = Buffer.from('060a2a864886f76364060b01', 'hex');
const STORE_INTERMEDIATE_OID = Buffer.from('060a2a864886f76364060201', 'hex');

const appStorePayload = z.object({
  bundleId: z.string(),
  productId: z.literal(PRODUCT_ID),
  originalTransactionId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.never().optional(),
});

const playPayload = z.object({
  packageName: z.string(),
  productId: z.literal(PRODUCT_ID),
  purchaseToken: z.string(),
  /** 0 is purchased; the others are cancelled, refunded or pending. */
  purchaseState: z.literal(0),
});

async function appStoreTransactionId(
  jws: string,
  { appStoreRoot, appId, acceptsSandbox }: StoreSettings,
): Promise<string | null> {
  const [leaf, intermediate] = (decodeProtectedHeader(jws).x5c ?? [])
    .slice(0, 2)
    .map((certificate) => new X509Certificate(Buffer.from(certificate, 'base64')));
  if (!appStoreRoot || !leaf || !intermediate) return null;
  const root = new X509Certificate(appStoreRoot);
  const isStoreChain =
    intermediate.ca &&
    intermediate.verify(root.publicKey) &&
    leaf.verify(intermediate.publicKey) &&
    intermediate.raw.includes(STORE_INTERMEDIATE_OID) &&
    leaf.raw.includes(RECEIPT_SIGNER_OID);
  if (!isStoreChain) return null;

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const { bundleId, environment, signedDate, originalTransactionId } = appStorePayload.parse(
    JSON.parse(Buffer.from(payload).toString()),
  );
  const wasValid = [leaf, intermediate, root].every(
    ({ validFrom, validTo }) => Date.parse(validFrom) <= signedDate && signedDate <= Date.parse(validTo),
  );
  const isPaid = environment === 'Production' || (acceptsSandbox && environment === 'Sandbox');
  return wasValid && isPaid && bundleId === appId ? originalTransactionId : null;
}

function playTransactionId(
  data: string,
  signature: string,
  { playPublicKey, appId }: StoreSettings,
): string | null {
  if (!playPublicKey) return null;
  const key = readPlayKey(playPublicKey);
  if (!verify('sha1', Buffer.from(data), key, Buffer.from(signature, 'base64'))) return null;
  const { packageName, purchaseToken } = playPayload.parse(JSON.parse(data));
  return packageName === appId ? purchaseToken : null;
}

async function idAtStore(transaction: StoreTransaction, { stores, mode }: Settings): Promise<string | null> {
  if (transaction.store === 'app_store') return appStoreTransactionId(transaction.signedTransaction, stores);
  if (transaction.store === 'play')
    return playTransactionId(transaction.purchaseData, transaction.signature, stores);
  return mode === 'production' ? null : transaction.transactionId;
}

/** The transaction's id, once the store's signature shows a standing purchase of this app's product. */
export async function verifyTransaction(transaction: StoreTransaction, settings: Settings): Promise<string> {
  // Anything malformed throws somewhere in parsing, and is as unverified as a bad signature.
  const id = await idAtStore(transaction, settings).catch(() => null);
  if (!id) throw new Refusal(422, 'unverified_purchase', '스토어에서 구매 내역을 확인하지 못했어요.');
  return `${transaction.store ?? 'stand_in'}:${id}`;
}
