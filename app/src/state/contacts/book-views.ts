import type { BookEntry } from '../../lib/contacts/book-entry';
import { vocabularyOf } from '../../lib/contacts/near-spellings';
import { createSearchIndex } from '../../lib/contacts/search-index';
import { countTags } from '../../lib/contacts/tags';
import { attached } from '../attached';

/** What is worked out from a list of entries, once for each list and only when first needed. */
export const bookViews = {
  index: attached(createSearchIndex<BookEntry>),
  tags: attached(countTags),
  vocabulary: attached(vocabularyOf),
};
