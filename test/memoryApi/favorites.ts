import { admitFavorite } from '../../core/access/admission';
import {
  favoriteUploadSchema,
  type Favorite,
  type FavoriteUpload,
} from '../../core/records/favorite';
import { contentIdSchema } from '../../core/records/fields';
import { checked } from './checked';
import { admissionIn } from './standing';
import type { UserContext } from './state';

export function list({ account }: UserContext): Favorite[] {
  return [...account.favorites.values()].sort(
    (a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt),
  );
}

export function put(context: UserContext, sent: FavoriteUpload): void {
  const favorite = admitFavorite(
    checked(favoriteUploadSchema, sent),
    admissionIn(context),
  );
  const { favorites } = context.account;
  if (!favorites.has(favorite.questionId)) {
    favorites.set(favorite.questionId, favorite);
  }
}

export function remove({ account }: UserContext, questionId: string): void {
  account.favorites.delete(checked(contentIdSchema, questionId));
}
