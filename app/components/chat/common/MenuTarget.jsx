import i18next from 'i18next';
import { pressedStyle } from '../../../theme';
import Tappable from '../../common/Tappable';

/** Props that offer `onMenu` among a screen reader's actions. */
export const menuActionOf = (onMenu) => ({
  accessibilityActions: [{ name: 'longpress', label: i18next.t('common.more') }],
  onAccessibilityAction: onMenu,
});

/**
 * Calls `onMenu` on a long press, a right click, the menu key or a screen reader's action. VoiceOver
 * cannot enter an accessible view, so one that `holdsControls` leaves that to its children.
 */
export default function MenuTarget({ onMenu, holdsControls = false, style, ...pressable }) {
  return (
    <Tappable
      role="group"
      accessible={!holdsControls}
      onLongPress={onMenu}
      onContextMenu={(event) => {
        event.preventDefault();
        onMenu();
      }}
      {...menuActionOf(onMenu)}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressable}
    />
  );
}
