import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../common/Avatar';
import Button from '../../common/Button';
import ListRow from '../../common/ListRow';
import Sheet from '../../common/Sheet';

/** The host's list of guests, each with Remove. */
export default function GuestsSheet({ guests, onRemove, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('meetup.detail.removeMember')} onClose={onClose}>
      <View>
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            left={<Avatar user={guest} />}
            title={guest.nickname}
            right={
              <Button
                small
                variant="dangerText"
                label={t('meetup.detail.remove')}
                accessibilityLabel={t('meetup.detail.removeNamed', { name: guest.nickname })}
                onPress={() => onRemove(guest)}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
