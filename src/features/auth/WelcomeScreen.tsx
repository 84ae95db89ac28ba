import { useRoute } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBottomSpacer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/ToastProvider';
import { selectSignOutReason } from '@/state/auth';
import { useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

function getNoticeMessage(signOutReason: string | null, routeName: string): string | null {
  if (signOutReason === 'expired') {
    return 'Please sign in again. Anything not yet synced is safe on this device.';
  }
  if (routeName.startsWith('w/')) {
    return 'Sign in or create an account to see this workout.';
  }
  return signOutReason === 'deleted' ? 'Your account has been deleted.' : null;
}

export function WelcomeScreen() {
  const routeName = useRoute().name;
  const noticeMessage = getNoticeMessage(useAppSelector(selectSignOutReason), routeName);
  const [isSigningUp, setIsSigningUp] = useState(routeName === 'sign-up');
  // Carries the typed address from one form to the other.
  const [email, setEmail] = useState('');
  const Form = isSigningUp ? SignUpForm : SignInForm;
  const showToast = useToast();

  // An Undo that the previous account left on screen would apply to the next one.
  useEffect(() => showToast(null), [showToast]);

  return (
    <Screen title={isSigningUp ? 'Sign up' : 'Sign in'} hasTitleBar={false}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <View style={styles.column}>
          <View style={styles.brand}>
            <BrandMark size={64} />
            <Text variant="largeTitle" headingLevel={1}>
              {isSigningUp ? 'Join Setfolk' : 'Setfolk'}
            </Text>
            <Text color="textSecondary">
              Generate, build and share workouts, even in a gym with no signal.
            </Text>
          </View>
          {noticeMessage !== null && <Notice message={noticeMessage} />}
          <Form initialEmail={email} onEmailChange={setEmail} />
          <View style={styles.modeSwitch}>
            <Text color="textSecondary">{isSigningUp ? 'Have an account?' : 'New here?'}</Text>
            <Button
              variant="plain"
              label={isSigningUp ? 'Sign in' : 'Sign up'}
              onPress={() => setIsSigningUp(!isSigningUp)}
            />
          </View>
        </View>
        <ScreenBottomSpacer />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  column: {
    gap: SPACE.lg,
    maxWidth: 440,
    paddingHorizontal: SPACE.xxl,
    paddingTop: SPACE.xxxl,
    width: '100%',
  },
  brand: { gap: SPACE.sm, marginBottom: SPACE.sm },
  modeSwitch: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
