import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useChat, useChats } from '../../stores/chat/chat';
import { useRoomPresence } from '../../stores/chat/chatRoom';
import { useOnline } from '../../stores/live/connection';
import { switchMeetupScreen, openTab } from '../../stores/navigation';
import { useMe } from '../../stores/session/session';
import { titleOf } from '../../stores/chat/chatWording';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import KeyboardSafe from '../common/KeyboardSafe';
import LoadingState from '../common/LoadingState';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SafetyButton from '../safety/SafetyButton';
import LoadFailure from './common/LoadFailure';
import PlanCard from './common/PlanCard';
import { RoomActions } from './common/roomActions';
import RoomFooter from './common/RoomFooter';
import RoomSheets from './common/RoomSheets';
import Timeline from './common/Timeline';

/** The open sheet, or null. Undefined until the first, so that the room opens without them. */
function useSheet({ status }) {
  const [sheet, setSheet] = useState();
  // What a sheet offers is void once the meetup is cancelled or hidden, and it would cover the news.
  const [lastStatus, setLastStatus] = useState(status);
  if (status !== lastStatus) {
    setLastStatus(status);
    if (sheet && ['cancelled', 'hidden'].includes(status)) setSheet(null);
  }
  // A menu that led to another screen is not waiting on the way back.
  useFocusEffect(useCallback(() => () => setSheet((open) => open && null), []));
  const showSheet = useCallback((next) => {
    if (next) Keyboard.dismiss();
    setSheet(next);
  }, []);
  return [sheet, showSheet];
}

function Room({ chat, navigation }) {
  const { t } = useTranslation();
  const { meetupId, meetup, members } = chat;
  const myId = useMe()?.id;
  const myArrival = members.find(({ id }) => id === myId)?.arrival;
  const [sheet, setSheet] = useSheet(meetup);
  const timeline = useRef(null);
  const actions = useMemo(
    () => ({
      openSheet: setSheet,
      jumpTo: (seq) => timeline.current.jumpTo(seq),
      // A photo or a proposal can be sent after the room was closed.
      showLatest: () => timeline.current?.showLatest(),
    }),
    [setSheet]
  );

  const header = (
    <ScreenHeader
      title={titleOf(meetup)}
      subtitle={t('chat.people', { count: members.length })}
      onTitlePress={() => switchMeetupScreen(navigation, 'MeetupDetail', meetupId)}
      right={
        <>
          <SafetyButton meetupId={meetupId} />
          <IconButton
            icon="dots-vertical"
            label={t('chat.members.open')}
            onPress={() => setSheet({ name: 'members' })}
          />
        </>
      }
    />
  );

  return (
    <RoomActions value={actions}>
      <KeyboardSafe>
        <Screen header={header}>
          <PlanCard chat={chat} onPress={() => setSheet({ name: 'plan' })} />
          <OfflineBanner />
          <Timeline ref={timeline} chat={chat} />
          <RoomFooter meetup={meetup} myArrival={myArrival} />
        </Screen>
        {sheet !== undefined && <RoomSheets chat={chat} sheet={sheet} />}
      </KeyboardSafe>
    </RoomActions>
  );
}

function NoRoom({ meetupId, navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const gone = useChats((state) => state.gone[meetupId]);
  const failed = useChats((state) => state.histories[meetupId]?.status === 'error');

  if (gone) {
    return (
      <EmptyState
        icon="chat-remove-outline"
        title={t('chat.gone.title')}
        message={t('chat.gone.message')}
        action={{ label: t('chat.gone.back'), onPress: () => openTab('Chats') }}>
        <Button
          variant="text"
          label={t('safety.left.open')}
          onPress={() => navigation.navigate('LeftMeetup', { meetupId })}
        />
      </EmptyState>
    );
  }
  if (failed || !online) return <LoadFailure />;
  return <LoadingState />;
}

export default function MeetupChatScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { meetupId } = route.params;
  const chat = useChat(meetupId);
  useRoomPresence(meetupId);

  if (chat) return <Room key={meetupId} chat={chat} navigation={navigation} />;
  return (
    <Screen header={<ScreenHeader title={t('chat.title')} />}>
      <NoRoom meetupId={meetupId} navigation={navigation} />
    </Screen>
  );
}
