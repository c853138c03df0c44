import { suggestedPrompts } from '@multisport/shared/planner';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  EmptyState,
  IconButton,
  Item,
  MenuSheet,
  Notice,
  Screen,
  showUndo,
} from '@/components/ui';
import { assistantText as t } from '@/i18n/en/assistant';
import { newId } from '@/platform/ids';
import { removeRecords, saveRecords, useRecords, useToday, useUser } from '@/store';
import { space } from '@/theme';
import { useEditedCards } from './card-editing';
import { Composer } from './composer';
import { Answer, Question, UnfinishedAnswer } from './exchange';
import { exchangesOf } from './exchanges';
import { allowModel, ModelConsent } from './model-consent';
import { dropTurn, refreshStatus, resumeTurn, send, useStatus, useTurn } from './turn';
import { useSubject } from './use-subject';

const PAGE_EXCHANGES = 6;
const styles = StyleSheet.create({ exchange: { gap: space.md } });

export function ChatScreen(): ReactNode {
  const user = useUser();
  const today = useToday();
  const messages = useRecords('chatMessage');
  const turn = useTurn();
  const status = useStatus();
  const [shownCount, setShownCount] = useState(PAGE_EXCHANGES);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const followsLatest = useRef(true);
  useEffect(resumeTurn, []);
  useEffect(refreshStatus, [user.tier, today]);

  const exchanges = exchangesOf(messages, turn);
  useEditedCards(exchanges);
  const latest = exchanges.at(-1);
  const model = status?.model;
  const subject = useSubject(exchanges);
  const usesModel = model !== undefined && user.allowsLanguageModel === true;
  const continues = latest !== undefined && latest.answer?.athleteId === subject.athleteId;
  const openers = subject.athleteId ? [t('nextWeekPrompt'), t('reviewPrompt')] : suggestedPrompts(user);
  const ownChoices = continues ? latest.answer?.choices : undefined;
  const choices = exchanges.length === 0 || latest?.turn ? [] : ownChoices?.length ? ownChoices : openers;

  const ask = (content: string): void => {
    followsLatest.current = true;
    void send({
      request: { id: newId(), content, builtIn: !usesModel, athleteId: subject.athleteId },
      writtenBy: usesModel && !subject.athleteId ? 'model' : 'rules',
    });
  };
  // A reply is read from its start, so the view rests on the question rather than on the end of a long card.
  const follow = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (followsLatest.current) scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  };
  const stopFollowing = (): void => {
    followsLatest.current = false;
  };
  const showEarlier = (): void => {
    stopFollowing();
    setShownCount(shownCount + PAGE_EXCHANGES);
  };
  const clear = (): void => {
    dropTurn();
    removeRecords(
      'chatMessage',
      messages.map(({ id }) => id),
    );
    showUndo(t('cleared'), () => saveRecords('chatMessage', messages));
  };

  const menu = [
    model && {
      icon: 'creation' as const,
      title: t(usesModel ? 'stopModel' : 'allowModel'),
      onPress: () => allowModel(usesModel ? false : undefined),
    },
    exchanges.length > 0 && { icon: 'delete-outline' as const, title: t('clear'), onPress: clear },
  ];
  return (
    <Screen
      width="form"
      title={t('title')}
      subtitle={
        typeof status?.messagesLeft === 'number'
          ? t('messagesLeft', { count: status.messagesLeft })
          : undefined
      }
      actions={
        menu.some(Boolean) && (
          <IconButton icon="dots-horizontal" label={t('options')} onPress={() => setMenuOpen(true)} />
        )
      }
      scrollRef={scroll}
      footer={
        <>
          {model && user.allowsLanguageModel === undefined && <ModelConsent model={model} />}
          {subject.athleteId && (
            <Notice
              icon="account-outline"
              text={t('aboutAthlete', { name: subject.name ?? t('yourAthlete') })}
              action={{ label: t('aboutMe'), onPress: subject.leave }}
            />
          )}
          {choices.length > 0 && (
            <ChipGroup scroll label={t('suggestions')}>
              {choices.map((choice) => (
                <Chip key={choice} label={choice} onPress={() => ask(choice)} />
              ))}
            </ChipGroup>
          )}
          <Composer turn={latest?.turn} onSend={ask} />
        </>
      }
    >
      {exchanges.length === 0 && (
        <>
          <EmptyState
            icon="creation"
            title={t('emptyTitle')}
            detail={t(user.role === 'coach' ? 'coachDetail' : 'emptyDetail')}
          />
          <Card flush role="group" aria-label={t('suggestions')}>
            {openers.map((prompt) => (
              <Item key={prompt} title={prompt} onPress={() => ask(prompt)} />
            ))}
          </Card>
        </>
      )}
      {exchanges.length > shownCount && <Button kind="link" label={t('showEarlier')} onPress={showEarlier} />}
      {exchanges.slice(-shownCount).map((exchange) => (
        <View
          key={exchange.id}
          style={styles.exchange}
          aria-live={exchange === latest ? 'polite' : undefined}
          onLayout={exchange === latest ? follow : undefined}
          onPointerDown={stopFollowing}
          onTouchStart={stopFollowing}
        >
          {exchange.question ? <Question text={exchange.question} /> : null}
          {exchange.answer && <Answer message={exchange.answer} />}
          {exchange.turn && <UnfinishedAnswer turn={exchange.turn} />}
        </View>
      ))}
      {isMenuOpen && <MenuSheet title={t('options')} entries={menu} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
