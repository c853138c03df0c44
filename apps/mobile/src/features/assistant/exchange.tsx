import type { ChatMessage } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Column, Icon, Notice, Row, Text } from '@/components/ui';
import { commonText } from '@/i18n';
import { assistantText as t } from '@/i18n/en/assistant';
import { radii, space, themedStyles } from '@/theme';
import { PlanCard } from './plan-card';
import { Prose } from './prose';
import { send, withdraw, type Turn } from './turn';
import { ProposalCard } from './proposal-card';

const useStyles = themedStyles((palette) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.lg,
    backgroundColor: palette.field,
  },
}));

export function Question({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().question}>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** Whoever wrote it, a reply is drawn as plain text. */
function ReplyText({ text, writtenBy }: { text: string; writtenBy: ChatMessage['writtenBy'] }): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Icon name={writtenBy === 'model' ? 'creation' : 'whistle-outline'} size={16} tone="accent" />
        <Text kind="label">{t(writtenBy === 'model' ? 'byModel' : 'byRules')}</Text>
      </Row>
      <Prose text={text} />
    </Column>
  );
}

export function Answer({ message }: { message: ChatMessage }): ReactNode {
  return (
    <>
      <ReplyText text={message.content} writtenBy={message.writtenBy} />
      {message.isPartial && <Text kind="caption">{t('unfinished')}</Text>}
      {message.plan ? (
        <PlanCard message={message} plan={message.plan} />
      ) : (
        message.cards.map((card, index) => <ProposalCard key={index} card={card} message={message} />)
      )}
    </>
  );
}

/** A reply that is on its way, waiting for the network, or broken off. */
export function UnfinishedAnswer({ turn }: { turn: Turn }): ReactNode {
  const { state, text, failure, request, writtenBy } = turn;
  if (state === 'offline') {
    return (
      <Notice
        icon="cloud-off-outline"
        tone="caution"
        text={commonText('offline')}
        action={{ label: commonText('cancel'), onPress: () => withdraw(turn) }}
      />
    );
  }
  return (
    <>
      {(text || state === 'sending') && <ReplyText text={text || t('writing')} writtenBy={writtenBy} />}
      {failure && (
        <Notice
          tone={failure.code === 'stopped' ? 'softInk' : 'bad'}
          text={failure.message}
          action={{ label: commonText('retry'), onPress: () => void send(turn) }}
        />
      )}
      {failure && writtenBy === 'model' && (
        <Button
          icon="whistle-outline"
          label={t('useBuiltIn')}
          onPress={() => void send({ request: { ...request, builtIn: true }, writtenBy: 'rules' })}
        />
      )}
    </>
  );
}
