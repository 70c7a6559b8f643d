import { useTranslation } from 'react-i18next';
import { pressedStyle } from '../../../theme';
import Tappable from '../../common/Tappable';

/** Props that offer `onMenu` among a screen reader's actions. */
export function useMenuAction(onMenu) {
  const { t } = useTranslation();
  return {
    accessibilityActions: [{ name: 'longpress', label: t('common.more') }],
    onAccessibilityAction: onMenu,
  };
}

/**
 * Calls `onMenu` on a long press, a right click, the menu key or a screen reader's action. VoiceOver
 * cannot enter an accessible view, so one that `holdsControls` leaves that to its children.
 */
export default function MenuTarget({ onMenu, holdsControls = false, style, ...pressable }) {
  const menuAction = useMenuAction(onMenu);
  return (
    <Tappable
      role="group"
      accessible={!holdsControls}
      onLongPress={onMenu}
      onContextMenu={(event) => {
        event.preventDefault();
        onMenu();
      }}
      {...menuAction}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressable}
    />
  );
}
