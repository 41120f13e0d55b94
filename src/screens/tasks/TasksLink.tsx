import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';
import type { TodayProps } from '../today/TodayProps';

/** Opens Tasks from the end of an owner's Today. */
export function TasksLink({ snapshot }: TodayProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const hasTasks = snapshot.tasks.length > 0;

  if (!isOwner) {
    return null;
  }
  return (
    <Button
      label={t(hasTasks ? 'tasks.manage' : 'tasks.setUp')}
      variant={hasTasks ? 'text' : 'secondary'}
      icon="sparkles-outline"
      onPress={() => navigation.navigate('Tasks')}
    />
  );
}
