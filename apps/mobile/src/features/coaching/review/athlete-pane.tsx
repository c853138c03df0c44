import { filterRoster, LOW_READINESS, nextToReview, type RosterRow } from '@multisport/shared/coaching';
import type { Sport } from '@multisport/shared/records';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Row, Screen, Scroller, Segments, Tag, type ScreenProps } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { space, useSurroundings } from '@/theme';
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
const styles = StyleSheet.create({
  views: { width: 270 },
  past: { gap: space.lg },
  sides: { flex: 1, alignItems: 'stretch' },
  side: { flex: 1, flexBasis: 0 },
  sideContent: { gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
});

interface AthletePaneProps {
  place: ScreenProps['place'];
  row: RosterRow;
  rows: readonly RosterRow[];
  /** The roster's filter, which "Approve and next" keeps to. */
  sport: Sport | undefined;
  /** Around the pane. Its keys work while the focus is inside. */
  frame: RefObject<View | null>;
  onOpen: (athleteId: string) => void;
}

/** One athlete: their week against its plan, next week's draft beside or under it, and their history. */
export function AthletePane({ place, row, rows, sport, frame, onOpen }: AthletePaneProps): ReactNode {
  const { isWide } = useSurroundings();
  const [view, setView] = useState<(typeof VIEWS)[number]>('review');
  const scroller = useRef<ScrollView>(null);
  const reviewHeight = useRef(0);
  const fetched = useAthleteLog(row, 'review');
  const log = fetched.data;
  const { saved, editor } = useDraft(row, log);
  const next = nextToReview(filterRoster(rows, '', sport), row.athleteId);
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
  const review = (
    <>
      <FetchState of={fetched} />
      {log && (
        <>
          <Questions log={log} draft={editor?.draft} />
          <WeekReview key={row.weekStart} row={row} log={log} />
          <AthleteInsights athleteId={row.athleteId} />
        </>
      )}
    </>
  );
  const draft = log && (
    <>
      <FetchState of={saved} />
      {editor && <DraftWeek editor={editor} />}
    </>
  );
  const past = isReview ? review : <AthleteHistory view={view} row={row} />;
  const showDraft = (): void => scroller.current?.scrollTo({ y: reviewHeight.current + space.md });

  return (
    <Screen
      place={place}
      width="full"
      scroll={!(isWide && isReview)}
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
            frame={frame}
            onOpen={onOpen}
            isRosterReviewed={rows.every(({ isReviewed }) => isReviewed)}
            onShowDraft={isWide ? undefined : showDraft}
          />
        )
      }
    >
      {isWide && isReview ? (
        // Each side scrolls by itself, so a long review never moves the draft.
        <Row gap="lg" style={styles.sides}>
          <Scroller style={styles.side} contentContainerStyle={styles.sideContent}>
            {review}
          </Scroller>
          <Scroller style={styles.side} contentContainerStyle={styles.sideContent}>
            {draft}
          </Scroller>
        </Row>
      ) : (
        <>
          <View
            style={styles.past}
            onLayout={({ nativeEvent }) => (reviewHeight.current = nativeEvent.layout.height)}
          >
            {!isWide && views}
            {past}
          </View>
          {isReview && draft}
        </>
      )}
    </Screen>
  );
}
