import type { ReactElement } from 'react';

import type { TagFilters } from '@/domain/filters';

export type LibraryListProps = {
  filters: TagFilters;
  header: ReactElement;
  onClearFilters: () => void;
};
