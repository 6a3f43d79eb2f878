import type { Database } from '../../db/database';
import type { SignedInParent } from '../../db/schema';
import { found } from '../refusal';
import type { Services } from '../services';
import { type Renewal, renewal, type TextSource } from './textSource';
import { type Claim, type Occasion, requestText } from './writeText';

interface TextSlot<Row> {
  source: TextSource;
  parent: SignedInParent;
  occasion: Occasion;
  /** The inputs as they are now. */
  basis: string;
  stored: Row | undefined;
  upsert(tx: Database, parts: Renewal): Promise<Claim[]>;
  reload(): Promise<Row | undefined>;
}

/** The stored text, made or remade first if it is due. The table's unique row settles every race. */
export async function currentText<Row extends { basis: string }>(
  services: Services,
  { source, parent, occasion, basis, stored, upsert, reload }: TextSlot<Row>,
): Promise<Row> {
  const wasAsked = occasion === 'asked';
  if (!wasAsked && stored?.basis === basis) return stored;
  const parts = renewal(source.table, basis, wasAsked, services.now());
  await requestText(services, { source, parent, occasion }, (tx) => upsert(tx, parts));
  return found(await reload());
}
