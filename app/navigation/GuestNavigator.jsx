import PolicyScreen from '../components/auth/PolicyScreen';
import SignInScreen from '../components/auth/SignInScreen';
import StackRoot from './StackRoot';

const screens = { SignIn: () => SignInScreen, Policy: () => PolicyScreen };

// It has no linking, so a link that opened the app is still there for the member's navigator.
export default function GuestNavigator() {
  return <StackRoot screens={screens} />;
}
