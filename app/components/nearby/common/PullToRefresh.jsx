import { RefreshControl } from 'react-native';
import { colors } from '../../../theme';

export default function PullToRefresh(props) {
  return <RefreshControl tintColor={colors.primary} colors={[colors.primary]} {...props} />;
}
