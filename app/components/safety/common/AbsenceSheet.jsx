import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameOf } from '../../../stores/chat/chatWording';
import { openSafety } from '../../../stores/safety/safetySheet';
import { tellApart } from '../../../utils/namesakes';
import Button from '../../common/Button';
import Checkbox from '../../common/Checkbox';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';

/** Names those who did not come. `onSend(absentIds, afterwards?)` saves the answer. */
export default function AbsenceSheet({ question, sending, onSend, onClose }) {
  const { t } = useTranslation();
  const { meetupId, people } = question;
  const [absentIds, setAbsentIds] = useState(question.absentIds ?? []);
  // One person's word settles nothing, so in a pair only a report can follow from it.
  const isPair = people.length === 1;
  const reportNoShow = () => openSafety({ meetupId, person: people[0], reason: 'no-show' });

  const footer = (
    <>
      {isPair && (
        <Button
          variant="outline"
          label={t('safety.attendance.sendAndReport')}
          disabled={!absentIds.includes(people[0].id)}
          onPress={() => onSend(absentIds, reportNoShow)}
        />
      )}
      <Button
        label={t(absentIds.length > 0 ? 'safety.attendance.send' : 'safety.attendance.all')}
        loading={sending}
        onPress={() => onSend(absentIds)}
      />
    </>
  );

  return (
    <Sheet visible title={t('safety.attendance.who')} footer={footer} onClose={onClose}>
      <View>
        {tellApart(people).map((person) => (
          <Checkbox
            key={person.id}
            label={nameOf(person)}
            checked={absentIds.includes(person.id)}
            onChange={(isAbsent) =>
              setAbsentIds(
                isAbsent ? [...absentIds, person.id] : absentIds.filter((id) => id !== person.id)
              )
            }
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t(isPair ? 'safety.attendance.pairHint' : 'safety.attendance.hint')}
      </Text>
    </Sheet>
  );
}
