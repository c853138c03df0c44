import { LOW_READINESS, nextToReview, type RosterRow } from '@multisport/shared/coaching';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Screen, Segments, Tag, type ScreenProps } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { useSurroundings } from '@/theme';
import { prefetchReview, useAthleteLog } from '../data/queries';
import { DraftFooter } from '../draft/draft-footer';
import { DraftWeek } from '../draft/draft-week';
import { useDraft } from '../draft/use-draft';
import { FetchState } from '../fetch-state';
import { AthleteHistory } from './athlete-history';
import { AthleteInsights } from './athlete-insights';
import { AthleteMenu } from './athlete-menu';
import { Questions } from './questions';
import { WeekReview } from './week-review';

const VIEWS = ['review', 'calendar', 'progress'] as const;
const styles = StyleSheet.create({ views: { width: 270 } });

interface AthletePaneProps {
  place: ScreenProps['place'];
  row: RosterRow;
  rows: readonly RosterRow[];
  onOpen: (athleteId: string) => void;
}

/** One athlete: their week against its plan, next week's draft under it, and their history beside. */
export function AthletePane({ place, row, rows, onOpen }: AthletePaneProps): ReactNode {
  const { isWide } = useSurroundings();
  const [view, setView] = useState<(typeof VIEWS)[number]>('review');
  const scroller = useRef<ScrollView>(null);
  const fetched = useAthleteLog(row, 'review');
  const log = fetched.data;
  const { saved, editor } = useDraft(row, log);
  const next = nextToReview(rows, row.athleteId);
  const { readiness } = row;
  const isLoaded = log !== undefined;
  useEffect(() => {
    if (next && isLoaded) prefetchReview(next);
  }, [next, isLoaded]);

  const views = (
    <Segments
      label={t('views')}
      options={VIEWS.map((value) => ({ value, label: t(value) }))}
      value={view}
      onChange={setView}
    />
  );
  const actions = (
    <>
      {readiness !== null && (
        <Tag
          label={t('readiness', { score: readiness })}
          tone={readiness < LOW_READINESS ? 'bad' : 'softInk'}
        />
      )}
      {isWide && <View style={styles.views}>{views}</View>}
      <AthleteMenu row={row} />
    </>
  );
  const isReview = view === 'review';

  return (
    <Screen
      place={place}
      width="full"
      scrollRef={scroller}
      title={row.name}
      actions={actions}
      footer={
        isReview &&
        editor && (
          <DraftFooter
            row={row}
            next={next}
            editor={editor}
            onOpen={onOpen}
            onShowDraft={() => scroller.current?.scrollToEnd()}
          />
        )
      }
    >
      {!isWide && views}
      {isReview ? <FetchState of={fetched} /> : <AthleteHistory view={view} row={row} />}
      {isReview && log && (
        <>
          <Questions log={log} />
          <WeekReview key={row.weekStart} row={row} log={log} />
          <AthleteInsights athleteId={row.athleteId} />
          <FetchState of={saved} />
          {editor && <DraftWeek editor={editor} />}
        </>
      )}
    </Screen>
  );
}
