import { StyleSheet, View } from 'react-native';
import { categoryLooks } from '../../theme';
import Icon from './Icon';

export default function CategoryTile({ category, size = 48, style }) {
  const { icon, color, tint } = categoryLooks[category];
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: tint };
  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
