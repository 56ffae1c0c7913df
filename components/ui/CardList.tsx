import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { COLUMN } from './Screen';

/** A page of cards that draws only those in and near the view. */
export function CardList<T extends { id: string }>(props: FlatListProps<T>): ReactNode {
  return (
    <FlatList
      className="flex-1 bg-background"
      contentContainerClassName={`${COLUMN} gap-3`}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={5}
      {...props}
    />
  );
}
