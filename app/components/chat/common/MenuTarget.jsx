import { useTranslation } from 'react-i18next';
import { pressedStyle } from '../../../theme';
import Tappable from '../../common/Tappable';

/** Calls `onMenu` on a long press, a right click, the menu key or a screen reader's action. */
export default function MenuTarget({ onMenu, style, ...pressable }) {
  const { t } = useTranslation();
  return (
    <Tappable
      role="group"
      onLongPress={onMenu}
      onContextMenu={(event) => {
        event.preventDefault();
        onMenu();
      }}
      accessibilityActions={[{ name: 'longpress', label: t('common.more') }]}
      onAccessibilityAction={onMenu}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressable}
    />
  );
}
