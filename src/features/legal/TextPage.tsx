import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { selectServerInfo } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { SPACE } from '@/theme/tokens';

type TextSection = { title: string; text: string };

const SECTION_STYLE = { gap: SPACE.xs };

export function TextPage({ title, sections }: { title: string; sections: TextSection[] }) {
  const supportContact = useAppSelector(selectServerInfo)?.supportContact;
  const contactSections = supportContact
    ? [{ title: 'Questions', text: `Contact ${supportContact}.` }]
    : [];
  return (
    <Screen title={title}>
      {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
      <ScreenScrollView tabIndex={0}>
        {[...sections, ...contactSections].map((section) => (
          <Section key={section.title} title={section.title} style={SECTION_STYLE}>
            <Text color="textSecondary" selectable>
              {section.text}
            </Text>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
