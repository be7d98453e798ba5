import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { DeletionSheet, type DeletionScope } from './deletion-sheet';
import { SettingsSection } from './settings-section';

const ROWS = [
  { scope: 'programs', icon: Users },
  { scope: 'everything', icon: Trash },
] as const;

export function DeletionSection(): ReactElement {
  const { t } = useTranslation();
  const [requestedScope, setRequestedScope] = useState<DeletionScope | null>(null);

  return (
    <SettingsSection title={t('settings.grownUps')}>
      {ROWS.map(({ scope, icon }) => (
        <ListRow
          key={scope}
          icon={icon}
          label={t(`settings.deletion.${scope}.label`)}
          description={t(`settings.deletion.${scope}.description`)}
          trailing={<Icon icon={Lock} color="muted-foreground" size={20} />}
          isDestructive={scope === 'everything'}
          onPress={() => setRequestedScope(scope)}
        />
      ))}
      <DeletionSheet scope={requestedScope} onClose={() => setRequestedScope(null)} />
    </SettingsSection>
  );
}
