import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { photoSourceOf } from '../../../stores/safety/moderation';
import { colors, radius, spacing, tones } from '../../../theme';
import { tellApart } from '../../../utils/namesakes';
import { formatDateAndTime, formatShortDay, formatTime } from '../../../utils/time';
import Avatar from '../../common/Avatar';
import Button from '../../common/Button';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
import OpenCaseButton from './OpenCaseButton';

const LINES_BEFORE_FOLD = 12;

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
      {snapshot.cancelReason ? (
        <Text color="textSoft">
          {t('safety.moderation.cancelReason', { reason: snapshot.cancelReason })}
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

/** One line of a chat, with `children` under it. */
export function Line({ line, name, isReported, children }) {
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
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

/** What the reporters could read of the chat, with the reported messages marked. */
export function Conversation({ report: { lines, reports, subject, targetId }, onCaseOpened }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const senders = new Map(lines.map(({ sender }) => [sender?.id, sender]));
  const named = tellApart([...senders.values()].filter(isPresent));
  const isReported = ({ id }) => reports.some((one) => one.targetId === id);
  const canOpenCase = ({ id, sender, hidden }) =>
    Boolean(subject) && sender?.id === subject.id && id !== targetId && !hidden;
  const shown = lines.filter(
    (line, index) => expanded || isReported(line) || index >= lines.length - LINES_BEFORE_FOLD
  );
  const foldedCount = lines.length - shown.length;

  return (
    <View style={styles.box}>
      {!expanded && (foldedCount > 0 || lines.some(canOpenCase)) && (
        <Button
          small
          variant="text"
          label={t(
            foldedCount > 0 ? 'safety.moderation.earlierLines' : 'safety.moderation.actOnLine',
            { foldedCount }
          )}
          onPress={() => setExpanded(true)}
        />
      )}
      {shown.map((line) => (
        <Line
          key={line.id}
          line={line}
          name={nameOf(named.find(({ id }) => id === line.sender?.id) ?? line.sender)}
          isReported={isReported(line)}>
          {expanded && canOpenCase(line) && (
            <OpenCaseButton targetType="message" targetId={line.id} onOpened={onCaseOpened} />
          )}
        </Line>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.fill },
  line: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.md },
  reported: { backgroundColor: tones.warning.tint },
  portrait: { borderRadius: radius.badge },
  photo: { height: 280, borderRadius: radius.badge },
});
