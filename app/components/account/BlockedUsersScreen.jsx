import { useTranslation } from 'react-i18next';
import { useBlockedUsers } from '../../stores/safety/blocks';
import { nameOf } from '../../stores/chat/chatWording';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import BlockButton from '../safety/BlockButton';
import QueryList from '../common/QueryList';
import RowGroup from './common/RowGroup';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocked = useBlockedUsers();

  return (
    <Screen header={<ScreenHeader title={t('account.screens.BlockedUsers')} />}>
      <QueryList
        query={blocked}
        renderItem={(user) => (
          <RowGroup>
            <ListRow
              left={<Avatar user={user.deleted ? null : user} />}
              title={nameOf(user)}
              right={<BlockButton small user={user} />}
            />
          </RowGroup>
        )}
        empty={{
          icon: 'account-cancel-outline',
          title: t('account.block.empty'),
          message: t('account.block.emptyHint'),
        }}
      />
    </Screen>
  );
}
