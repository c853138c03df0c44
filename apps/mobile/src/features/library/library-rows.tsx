import type { ExerciseFacts } from '@multisport/shared/exercises';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { libraryText as t } from '@/i18n/en/library';
import { LibraryRow } from './library-row';

/** The list lays out every row that it is given, so it is given more only as the user scrolls. */
const FIRST_ROWS = 60;
const KEEP_SCROLL_OFFSET = { disabled: true };

interface Rows {
  exercises: readonly ExerciseFacts[];
  /** Makes the rows checkboxes. */
  chosen?: readonly ExerciseFacts[];
  onPress: (exercise: ExerciseFacts) => void;
}

export interface LibraryRowsHandle {
  scrollToTop: () => void;
}

const RowsContext = createContext<Rows | undefined>(undefined);

function RowAt({ position }: { position: number }): ReactNode {
  const { exercises, chosen, onPress } = use(RowsContext) as Rows;
  const exercise = exercises[position];
  if (!exercise) return null;
  return (
    <LibraryRow
      exercise={exercise}
      isChosen={chosen?.some(({ id }) => id === exercise.id)}
      onPress={onPress}
    />
  );
}

interface PositionsProps {
  count: number;
  empty: ReactElement | undefined;
  onMore: (() => void) | undefined;
  listRef: Ref<FlashListRef<number>>;
}

/** Knows only how many rows there are, so that a keystroke redraws the rows and does not measure the list again. */
const Positions = memo(function Positions({ count, empty, onMore, listRef }: PositionsProps): ReactNode {
  return (
    <FlashList
      ref={listRef}
      role="group"
      aria-label={t('exercises')}
      data={Array.from({ length: count }, (_, position) => position)}
      onEndReached={onMore}
      onEndReachedThreshold={2}
      drawDistance={72}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <RowAt position={item} />}
      ListEmptyComponent={empty}
    />
  );
});

export function LibraryRows({
  exercises,
  chosen,
  onPress,
  empty,
  ref,
}: Rows & { empty: ReactElement; ref: Ref<LibraryRowsHandle> }): ReactNode {
  const [rowLimit, setRowLimit] = useState(FIRST_ROWS);
  const list = useRef<FlashListRef<number>>(null);
  const showMore = (): void => setRowLimit(2 * rowLimit);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => {
      setRowLimit(FIRST_ROWS);
      if (list.current?.getAbsoluteLastScrollOffset())
        list.current.scrollToOffset({ offset: 0, animated: false });
    },
  }));
  return (
    <RowsContext value={{ exercises, chosen, onPress }}>
      <Positions
        listRef={list}
        count={Math.min(exercises.length, rowLimit)}
        empty={exercises.length === 0 ? empty : undefined}
        onMore={exercises.length > rowLimit ? showMore : undefined}
      />
    </RowsContext>
  );
}
