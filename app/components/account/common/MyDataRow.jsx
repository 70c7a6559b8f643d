import { useTranslation } from 'react-i18next';
import { useDownloadMyData } from '../../../stores/session/personalData';
import ListRow from '../../common/ListRow';

export default function MyDataRow() {
  const { t } = useTranslation();
  const { mutate, isPending } = useDownloadMyData();
  return (
    <ListRow
      icon="download-outline"
      title={t(isPending ? 'account.myData.preparing' : 'account.myData.download')}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
