import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';

/** Asks before a screen is left with edits that are not saved. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const stay = (): void => setLeaving(null);
  const actions: ButtonProps[] = [
    { label: t('common.unsaved.stay'), kind: 'outline', onPress: stay },
    { label: t('common.unsaved.leave'), kind: 'destructive', onPress: () => navigation.dispatch(leaving) },
  ];
  return (
    <Dialog
      title={t('common.unsaved.title')}
      text={t('common.unsaved.text')}
      actions={actions}
      onDismiss={stay}
    />
  );
}
