import { isDuplicateName } from '@frimas/domain/members/memberLists';
import { nameSchema } from '@frimas/domain/records/fields';
import type { Member } from '@frimas/domain/records/member';
import { createRecordId } from '@frimas/domain/records/recordId';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import {
  useListMembersQuery,
  useSaveRecordsMutation,
} from '../../store/recordsApi';
import { useAsyncAction } from '../../store/useAsyncAction';

interface AddNameDialogProps {
  members: Member[];
  onAdded: (memberId: string) => void;
  onCancel: () => void;
}

function AddNameDialog({
  members,
  onAdded,
  onCancel,
}: AddNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [saveRecords] = useSaveRecordsMutation();
  const formSchema = z.object({
    displayName: nameSchema.refine(
      displayName => !isDuplicateName(members, displayName),
      'team.newName.duplicate',
    ),
  });
  const { control, handleSubmit } = useZodForm(formSchema, { displayName: '' });

  const saveAction = useAsyncAction(
    handleSubmit(async ({ displayName }) => {
      const record = { id: createRecordId(), displayName };
      await saveRecords([{ entityType: 'member', record }]).unwrap();
      onAdded(record.id);
    }),
  );

  return (
    <Dialog
      title={t('team.newName.title')}
      confirmLabel={t('common.add')}
      isLoading={saveAction.isPending}
      onConfirm={saveAction.run}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('team.newName.label')}
        hint={t('team.newName.hint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => saveAction.run()}
      />
      <FailureBanner failure={saveAction.failure} />
    </Dialog>
  );
}

interface AddNameButtonProps {
  label: string;
  onAdded?: (memberId: string) => void;
}

/** Adds a name-only member. It is queued like any record, so it works offline. */
export function AddNameButton({
  label,
  onAdded,
}: AddNameButtonProps): ReactElement {
  const { data: members } = useListMembersQuery();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleAdded(memberId: string): void {
    setIsDialogVisible(false);
    onAdded?.(memberId);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={label}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && members && (
        <AddNameDialog
          members={members}
          onAdded={handleAdded}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
