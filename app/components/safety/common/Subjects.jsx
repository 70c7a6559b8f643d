import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { spacing } from '../../../theme';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Chip from '../../common/Chip';
import Text from '../../common/Text';
import Choice from './Choice';

function Name({ person }) {
  const { t } = useTranslation();
  return (
    <>
      {person && <Avatar user={isPresent(person) ? person : null} size={36} />}
      <Text variant="subheading" style={styles.name}>
        {person ? nameOf(person) : t('safety.sheet.theMeetup')}
      </Text>
    </>
  );
}

function BlockChip({ person, isBlocked, ...chip }) {
  const { t } = useTranslation();
  if (!isPresent(person)) return null;
  if (isBlocked) return <Badge label={t('safety.sheet.done.block')} />;
  return (
    <Chip
      icon={chip.selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t('safety.block.action')}
      aria-label={t('safety.block.named', { name: person.nickname })}
      {...chip}
    />
  );
}

/**
 * Who it is about, and whether to block them: `value` is `{ subject, block }`. A tap on Block also
 * chooses that person.
 */
export default function Subjects({ subjects, blockedIds, value, onChange }) {
  const { t } = useTranslation();
  const isChoice = subjects.length > 1;
  const group = isChoice && { role: 'radiogroup', 'aria-label': t('safety.sheet.who') };

  return (
    <View {...group}>
      {isChoice && <Text variant="subheading">{t('safety.sheet.who')}</Text>}
      {subjects.map((subject) => {
        const { targetId, person } = subject;
        const chosen = subject === value.subject;
        const block = chosen && value.block;
        return (
          <View key={targetId} style={styles.row}>
            {isChoice ? (
              <Choice
                chosen={chosen}
                onPress={() => onChange({ subject, block })}
                style={styles.who}>
                <Name person={person} />
              </Choice>
            ) : (
              <View style={[styles.row, styles.who]}>{person && <Name person={person} />}</View>
            )}
            <BlockChip
              person={person}
              isBlocked={blockedIds.has(person?.id)}
              selected={block}
              onPress={() => onChange({ subject, block: !block })}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  who: { flex: 1, minWidth: '60%' },
  name: { flex: 1, minWidth: 0 },
});
