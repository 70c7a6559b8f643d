import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { photoSourceOf } from '../../../stores/safety/moderation';
import { colors, radius, spacing, tones } from '../../../theme';
import { tellApart } from '../../../utils/namesakes';
import { formatDateAndTime, formatShortDay, formatTime } from '../../../utils/time';
import Avatar from '../../common/Avatar';
import Text from '../../common/Text';
import UserText from '../../common/UserText';

/** A profile or a meetup as it was when reported. */
export function Snapshot({ snapshot }) {
  const { t } = useTranslation();
  const { nickname, bio, photoUrl, title, description, placeName, placeAddress } = snapshot;
  const heading = nickname ?? title;
  const body = bio || description;
  const place = [placeName, placeAddress].filter(Boolean).join(' · ');

  return (
    <View style={[styles.box, styles.line]}>
      {photoUrl ? <Avatar user={snapshot} size={120} style={styles.portrait} /> : null}
      {heading ? <Text variant="subheading">{heading}</Text> : null}
      {body ? <UserText color="textSoft" text={body} /> : null}
      {snapshot.requestNote ? (
        <Text color="textSoft">
          {t('safety.moderation.requestNote', { note: snapshot.requestNote })}
        </Text>
      ) : null}
      {place || !heading ? (
        <Text variant="caption" color="textSoft">
          {place || t('safety.moderation.erased')}
        </Text>
      ) : null}
    </View>
  );
}

function Line({ line, name, isReported }) {
  const { t } = useTranslation();
  const { kind, plan, photoUrl, sentAt } = line;
  const marks = [
    isReported && 'reported',
    kind !== 'text' && kind,
    line.takenBack && 'takenBack',
    line.hidden && 'hidden',
  ];
  const caption = [
    name,
    `${formatShortDay(sentAt)} ${formatTime(sentAt)}`,
    ...marks.filter(Boolean).map((mark) => t(`safety.moderation.marks.${mark}`)),
  ];
  const text = [plan?.startAt && formatDateAndTime(plan.startAt), line.text].filter(Boolean);

  return (
    <View style={[styles.line, isReported && styles.reported]}>
      <Text variant="caption" color="textSoft" weight={isReported ? 'semibold' : undefined}>
        {caption.join(' · ')}
      </Text>
      {text.length > 0 && (
        <UserText variant={isReported ? 'body' : 'small'} foldAfter={4} text={text.join(' · ')} />
      )}
      {photoUrl && (
        <Image
          source={photoSourceOf(photoUrl)}
          accessibilityLabel={t('safety.moderation.marks.photo')}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.photo}
        />
      )}
    </View>
  );
}

/** What the reporters could read of the chat, with the reported message marked. */
export function Conversation({ lines, reportedId }) {
  const senders = new Map(lines.map(({ sender }) => [sender?.id, sender]));
  const named = tellApart([...senders.values()].filter(isPresent));
  return (
    <View style={styles.box}>
      {lines.map((line) => (
        <Line
          key={line.id}
          line={line}
          name={nameOf(named.find(({ id }) => id === line.sender?.id) ?? line.sender)}
          isReported={line.id === reportedId}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.fill },
  line: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  reported: { backgroundColor: tones.warning.tint },
  portrait: { borderRadius: radius.badge },
  photo: { height: 280, borderRadius: radius.badge },
});
