import { getThreadPhoto, type Message, type Thread } from '@intercity/core/contract/support/threads';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Stack } from '@/components/Layout';
import { QueryView, type Loadable } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { PrivatePhoto } from '@/components/PrivatePhoto';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { ThreadStatusPill, threadTopic } from './ThreadCard';

function Bubble({ message, author, isOwn }: { message: Message; author: string; isOwn: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="xs" style={[styles.bubble, isOwn && styles.own]}>
      {message.photoId !== null && (
        <PrivatePhoto call={getThreadPhoto} params={{ id: message.photoId }} label={t('support.thread.photo')} />
      )}
      {message.text !== '' && (
        <Text userText selectable color={isOwn ? 'surface' : 'ink'}>
          {message.text}
        </Text>
      )}
      <Text variant="caption" color={isOwn ? 'mutedOnInk' : 'muted'}>
        {author} · {format.dayTime(message.sentAt)}
      </Text>
    </Stack>
  );
}

interface Props {
  query: Loadable<Thread>;
  forAgent?: boolean;
  /** Above the messages. */
  about: (thread: Thread) => ReactNode;
  /** Below them. */
  children: (thread: Thread) => ReactNode;
  form: ReactNode;
}

/** The screen of a thread, for either side. It follows the latest message. */
export function Conversation({ query, forAgent = false, about, form, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const loaded = query.data;
  const authorOf = ({ fromSupport }: Message): string => {
    if (fromSupport) return t('common.roles.support');
    return t(forAgent ? 'common.roles.traveller' : 'support.thread.you');
  };
  return (
    <Screen
      title={loaded ? threadTopic(loaded, t, format) : t('support.thread.title')}
      action={loaded && <ThreadStatusPill status={loaded.status} />}
      scrollRef={scrollRef}
      onRefresh={reloadScreen}
      footer={loaded && form}
    >
      <QueryView query={query}>
        {(thread) => (
          <>
            {about(thread)}
            <Stack gap="sm" role="log" onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
              {thread.messages.map((message) => (
                <Bubble
                  key={message.id}
                  message={message}
                  author={authorOf(message)}
                  isOwn={message.fromSupport === forAgent}
                />
              ))}
            </Stack>
            {children(thread)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '86%',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.ink },
});
