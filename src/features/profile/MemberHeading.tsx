import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { User } from '@/domain/accounts/account';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACE } from '@/theme/tokens';

const AVATAR_SIZE = 60;

export function MemberHeading({ member }: { member: Pick<User, 'username' | 'isTrainer'> }) {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="onAccent" allowFontScaling={false}>
          {member.username.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="heading" headingLevel={2} selectable>
          @{member.username}
        </Text>
        {member.isTrainer && <Badge tone="accent" icon={BadgeCheck} label="Trainer" />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  avatar: {
    alignItems: 'center',
    backgroundColor: palette.accent,
    borderRadius: RADIUS.pill,
    height: AVATAR_SIZE,
    justifyContent: 'center',
    width: AVATAR_SIZE,
  },
  text: { flex: 1, gap: SPACE.xs },
}));
