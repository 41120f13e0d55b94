import { getTableCardName } from '@frimas/domain/menu/tableCardName';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** Names the characters of the restaurant's name that the table cards leave out. */
export function TableCardNameNotice({
  restaurantName,
}: {
  restaurantName: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { omittedText } = getTableCardName(restaurantName);
  return omittedText === '' ? null : (
    <Banner message={t('menu.qrCode.omittedName', { omittedText })} />
  );
}
