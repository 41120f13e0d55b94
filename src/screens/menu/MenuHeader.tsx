import type { ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { useGetMenuPublicationQuery } from '../../store/menuApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { RecallSearchRow } from '../recall/RecallSearchRow';
import { PublicationRow } from './PublicationRow';
import { UnsyncedMenuNotice } from './UnsyncedMenuNotice';

export function MenuHeader(): ReactElement {
  const isOwner = useAppSelector(selectIsOwner);
  const { data: publication } = useGetMenuPublicationQuery();
  return (
    <>
      <UnsyncedMenuNotice />
      <RowGroup>
        {isOwner && publication && <PublicationRow publication={publication} />}
        <RecallSearchRow />
      </RowGroup>
    </>
  );
}
