import { z } from 'zod';
import { opaqueField } from './fields';

export const purchaseInput = z.discriminatedUnion(
  'store',
  [
    z.object({ store: z.literal('app_store'), signedTransaction: opaqueField(16_000) }),
    z.object({ store: z.literal('play'), purchaseData: z.string().max(8000), signature: opaqueField(2000) }),
    z.object({ store: z.literal('stand_in').optional(), transactionId: opaqueField(200) }),
  ],
  '스토어의 구매 정보를 읽을 수 없어요.',
);
export type StoreTransaction = z.infer<typeof purchaseInput>;

export const standInReceiptSchema = z.object({ transactionId: z.string().nullable() });
export type StandInReceipt = z.infer<typeof standInReceiptSchema>;
