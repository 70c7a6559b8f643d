import StartingScreen from '../components/auth/StartingScreen';
import StackRoot from './StackRoot';

const screens = { SignIn: () => StartingScreen };

// It has no linking, so a link that opened the app is still there for the member's navigator.
export default function GuestNavigator() {
  return <StackRoot screens={screens} />;
}
