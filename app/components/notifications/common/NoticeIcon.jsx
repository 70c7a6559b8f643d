import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../../theme';
import Icon from '../../common/Icon';

export default function NoticeIcon({ icon, tone }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
