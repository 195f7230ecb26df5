import type { IndexEntry } from '../../core/records/content';
import type { Api } from '../services/api/Api';
import type { QuestionIndexStore } from './questionIndex';
import type { QuestionTexts } from './questionTexts';

interface IndexSyncParts {
  api: Api;
  index: QuestionIndexStore;
  texts: QuestionTexts;
}

/** Fetches what staff have changed; after a change of enrolment, the whole index. */
export async function pullIndex(
  { api, index, texts }: IndexSyncParts,
  enrolled: boolean,
): Promise<{ keyChanged: boolean }> {
  await Promise.all([index.load(), texts.list()]);
  const { cursor, entries: known } = index.store.getState();
  const since = cursor?.enrolled === enrolled ? cursor.revision : 0;
  const changes = await api.listIndexChanges(since);

  const listed: IndexEntry[] = [];
  const unlistedIds = new Set(since === 0 ? known.keys() : []);
  let revision = since;
  for (const change of changes) {
    revision = Math.max(revision, change.revision);
    if ('deleted' in change) {
      unlistedIds.add(change.id);
    } else {
      unlistedIds.delete(change.id);
      listed.push(change);
    }
  }
  const withdrawn = [...unlistedIds]
    .flatMap(id => known.get(id) ?? [])
    .map(entry => ({ ...entry, published: false }));
  const revised = listed.filter(
    entry => entry.revision !== known.get(entry.id)?.revision,
  );
  const keyChanged = revised.some(
    ({ id, correctIndex }) =>
      known.has(id) && known.get(id)?.correctIndex !== correctIndex,
  );

  // Texts first, so that a new key never stands beside old options.
  await texts.download(
    [...revised, ...withdrawn]
      .map(entry => entry.id)
      .filter(texts.store.getState().isOnDevice),
  );
  await index.absorb([...listed, ...withdrawn], { revision, enrolled });
  return { keyChanged };
}
