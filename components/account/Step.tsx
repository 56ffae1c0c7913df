import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Footer, Frame, Page } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

interface StepProps {
  title: string;
  text: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** One screen of onboarding. */
export function Step({ title, text, footer, children }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Frame>
      <Page>
        <View className="mt-2 flex-row items-center gap-2.5">
          <Logo />
          <Text kind="cardTitle" className="font-heavy tracking-tight">
            {t('common.appName')}
          </Text>
        </View>
        <View className="my-2 gap-2">
          <Text kind="title" role="heading">
            {title}
          </Text>
          <Text className="text-quiet">{text}</Text>
        </View>
        {children}
      </Page>
      {footer && <Footer>{footer}</Footer>}
    </Frame>
  );
}
