import type { ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { useGetMenuPublicationQuery } from '../../store/menuApi';
import { selectIsOwner } from '../../store/sessionSlice';
import { WithdrawnLotNotice } from '../deliveries/WithdrawnLotNotice';
import { RecallButton } from '../recall/RecallButton';
import { PublicationRow } from './PublicationRow';
import { UnsyncedMenuNotice } from './UnsyncedMenuNotice';

export function MenuHeader(): ReactElement {
  const isOwner = useAppSelector(selectIsOwner);
  const { data: publication } = useGetMenuPublicationQuery();
  return (
    <>
      <UnsyncedMenuNotice />
      <WithdrawnLotNotice />
      {isOwner && publication && (
        <RowGroup>
          <PublicationRow publication={publication} />
        </RowGroup>
      )}
      <RecallButton />
    </>
  );
}
