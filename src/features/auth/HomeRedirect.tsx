import { Redirect } from 'expo-router';

/** The signed-in side of /sign-in and /sign-up. SignInGate renders the forms. */
export function HomeRedirect() {
  return <Redirect href="/" />;
}
