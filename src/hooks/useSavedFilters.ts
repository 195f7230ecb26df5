import {
  savedFiltersSchema,
  type SavedFilter,
} from '../../core/search/savedFilters';
import { useChoice } from './useChoice';

const NONE: SavedFilter[] = [];

export function useSavedFilters(): [
  SavedFilter[],
  (saved: SavedFilter[]) => void,
] {
  return useChoice('savedFilters', savedFiltersSchema, NONE);
}
